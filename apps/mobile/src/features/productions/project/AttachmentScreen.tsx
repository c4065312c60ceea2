import { EmptyState, navigateBack, ScreenLayout } from '@/components'
import { ImagePager } from '@/features/photos/ImagePager'
import { UploadNotice } from '@/features/photos/UploadNotice'
import { ViewerLayout } from '@/features/photos/ViewerLayout'
import { ProjectBoundary } from '@/features/projects/ProjectBoundary'

type Props = { projectId: string; attachmentId: string }

export function AttachmentScreen({ projectId, attachmentId }: Props) {
  return (
    <ProjectBoundary projectId={projectId} navigationTitle="File">
      {({ attachments }) => {
        const attachment = attachments.find(({ id }) => id === attachmentId)
        if (!attachment) return <MissingAttachment />
        const { id, media_id, name } = attachment
        return (
          <ViewerLayout title={name} footer={<UploadNotice mediaId={media_id} />}>
            <ImagePager images={[{ key: id, mediaId: media_id, label: name }]} index={0} />
          </ViewerLayout>
        )
      }}
    </ProjectBoundary>
  )
}

function MissingAttachment() {
  return (
    <ScreenLayout navigation="back" navigationTitle="File">
      <EmptyState
        motif="document"
        title="This file is gone"
        message="It was removed from the project."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScreenLayout>
  )
}
