import { useState } from 'react'

import { useAttachmentPrefetch } from '@/api/attachments'
import type { Project, ProjectAttachment } from '@/api/generated'
import { ActionSheet, IconButton, ListCard, ListItem, SectionHeader } from '@/components'
import { useUpload } from '@/offline/useUploadQueue'

import { useAttachments } from './useAttachments'

type Props = { project: Project }

export function AttachmentsSection({ project }: Props) {
  const [isAdding, setIsAdding] = useState(false)
  const { attachDocument, attachPhoto, openAttachment, removeAttachment } = useAttachments(project)
  useAttachmentPrefetch([project])

  return (
    <>
      <SectionHeader title="Files" />
      <ListCard>
        {project.attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onOpen={() => openAttachment(attachment)}
            onRemove={() => void removeAttachment(attachment)}
          />
        ))}
        <ListItem
          icon="add"
          title="Add a call sheet or deal memo"
          titleColor="primary"
          showChevron={false}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      <ActionSheet
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add a file"
        actions={[
          {
            label: 'Choose a PDF or image',
            icon: 'document-outline',
            onPress: () => void attachDocument(),
          },
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => void attachPhoto('camera'),
          },
          {
            label: 'Choose from library',
            icon: 'images-outline',
            onPress: () => void attachPhoto('library'),
          },
        ]}
      />
    </>
  )
}

type RowProps = { attachment: ProjectAttachment; onOpen: () => void; onRemove: () => void }

function AttachmentRow({ attachment, onOpen, onRemove }: RowProps) {
  const { name, file_type, media_id } = attachment
  const { upload } = useUpload(media_id)
  const uploadText = upload?.refusalCode ? 'couldn’t be uploaded' : 'waiting to upload'
  const typeText = file_type === 'pdf' ? 'PDF' : 'Image'

  return (
    <ListItem
      icon={file_type === 'pdf' ? 'document-text-outline' : 'image-outline'}
      title={name}
      subtitle={upload ? `${typeText} · ${uploadText}` : typeText}
      showChevron={false}
      onPress={onOpen}
      actions={<IconButton icon="trash-outline" label={`Remove ${name}`} onPress={onRemove} />}
    />
  )
}
