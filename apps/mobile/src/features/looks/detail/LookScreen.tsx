import { router } from 'expo-router'
import { View } from 'react-native'

import { useBookingQuery } from '@/api/bookings'
import type { Look } from '@/api/generated'
import type { PhotoAngle } from '@/api/photos'
import { useProjectQuery } from '@/api/projects'
import { Button, Card, DescriptionList, ScreenLayout, useSheetState } from '@/components'
import { describeWork } from '@/features/bookings/bookingText'
import { AnglePhotosSection } from '@/features/continuity/AnglePhotosSection'
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet'
import { usePhotoCapture } from '@/features/photos/usePhotoCapture'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { LookBoundary } from '../LookBoundary'
import {
  ANGLE_LABELS,
  ANGLES,
  buildLookTarget,
  findLatestPhoto,
  useLookPhotos,
} from '../lookPhotos'
import { hasContinuity } from '../lookText'
import { identifyLookPerson } from '../people'
import { ProductWarnings } from '../ProductWarnings'
import { ChartCard } from './ChartCard'
import { LookMenu } from './LookMenu'
import { LookPhotosSection } from './LookPhotosSection'
import { ProductTable } from './ProductTable'

type Props = { lookId: string }

export function LookScreen({ lookId }: Props) {
  return (
    <LookBoundary lookId={lookId} navigationTitle="Look record">
      {(look) => <LookDetail look={look} />}
    </LookBoundary>
  )
}

function LookDetail({ look }: { look: Look }) {
  const refreshScreen = useRefreshScreen()
  const booking = useBookingQuery(look.booking_id).data
  const project = useProjectQuery(look.project_id).data
  const photos = useLookPhotos(look)
  const { capturePhotos } = usePhotoCapture()
  const photoSheet = useSheetState<PhotoAngle | undefined>()
  const isContinuity = hasContinuity(look) || booking?.kind === 'production'
  const name = look.character || look.person_name
  const nextAngle = ANGLES.find((angle) => !findLatestPhoto(photos, angle)) ?? 'detail'

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Look record"
      overline={project?.title ?? (booking && describeWork(booking))}
      title={look.title ? `${name},` : name}
      titleItalic={look.title}
      actions={<LookMenu look={look} />}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            icon="create-outline"
            label="Edit"
            onPress={() => router.push(`/looks/${look.id}/edit`)}
          />
          <Button
            className="flex-1"
            icon="camera-outline"
            label="Add photo"
            onPress={() => photoSheet.open(isContinuity ? nextAngle : undefined)}
          />
        </View>
      }
      onRefresh={refreshScreen}
    >
      {booking && (
        <ProductWarnings
          booking={booking}
          person={identifyLookPerson(booking, look)}
          products={look.products}
        />
      )}
      <ChartCard look={look} />
      <ProductTable products={look.products} />
      {(look.notes !== '' || look.continuity_notes !== '') && (
        <Card>
          <DescriptionList
            items={[
              { label: 'Continuity notes', value: look.continuity_notes },
              { label: 'Private notes', value: look.notes },
            ]}
          />
        </Card>
      )}
      {isContinuity && <AnglePhotosSection look={look} photos={photos} onAdd={photoSheet.open} />}
      <LookPhotosSection
        title={isContinuity ? 'Other photos' : 'Photos'}
        photos={photos.filter(
          (photo) => !photo.angle || findLatestPhoto(photos, photo.angle) !== photo,
        )}
      />
      <PhotoSourceSheet
        visible={photoSheet.visible}
        onClose={photoSheet.close}
        title={photoSheet.subject ? `${ANGLE_LABELS[photoSheet.subject]} photo` : 'Add a photo'}
        onSelect={(source) => void capturePhotos(source, buildLookTarget(look, photoSheet.subject))}
      />
    </ScreenLayout>
  )
}
