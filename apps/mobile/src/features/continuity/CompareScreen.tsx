import { getAspectRatio } from '@/features/photos/aspectRatio'
import { useState } from 'react'
import { View } from 'react-native'

import type { Look } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import type { PhotoAngle } from '@/api/photos'
import { Button, Card, ChipTabs, DescriptionList, ScreenLayout, Select } from '@/components'
import { LookBoundary } from '@/features/looks/LookBoundary'
import {
  ANGLE_LABELS,
  ANGLES,
  buildLookTarget,
  findLatestPhoto,
  useLookPhotos,
} from '@/features/looks/lookPhotos'
import {
  describeContinuity,
  formatVisitDate,
  getLookName,
  joinDetails,
} from '@/features/looks/lookText'
import { usePhotoCapture } from '@/features/photos/usePhotoCapture'
import { useFormatters } from '@/formatting/useFormatters'

import { ComparePane } from './ComparePane'
import { listReferenceLooks } from './continuityLooks'

const ANGLE_OPTIONS = ANGLES.map((angle) => ({ value: angle, label: ANGLE_LABELS[angle] }))

type Props = { lookId: string }

export function CompareScreen({ lookId }: Props) {
  return (
    <LookBoundary lookId={lookId} navigationTitle="Compare">
      {(look) => <Comparison look={look} />}
    </LookBoundary>
  )
}

function Comparison({ look }: { look: Look }) {
  const format = useFormatters()
  const { capturePhotos } = usePhotoCapture()
  const references = listReferenceLooks(useClientLooksQuery([look.client_id]).data ?? [], look)
  const [angle, setAngle] = useState<PhotoAngle>('front')
  const [referenceId, setReferenceId] = useState<string>()
  const reference = references.find(({ id }) => id === referenceId) ?? references[0]
  const referencePhoto = findLatestPhoto(useLookPhotos(reference), angle)
  const photo = findLatestPhoto(useLookPhotos(look), angle)
  // A landscape frame would be too low for its placeholder text.
  const aspectRatio = Math.min(1, getAspectRatio(referencePhoto ?? photo))
  const isToday = format.toWallClock(look.visit_at).date === format.getToday()
  const formatVisit = (visit: Look) => formatVisitDate(visit, format)

  return (
    <ScreenLayout
      navigation="back"
      title={getLookName(look)}
      subtitle={describeContinuity(look)}
      footer={
        <Button
          icon="camera-outline"
          label={`${photo ? 'Retake' : 'Take'} the ${angle} photo`}
          onPress={() => void capturePhotos('camera', buildLookTarget(look, angle))}
        />
      }
    >
      <ChipTabs options={ANGLE_OPTIONS} value={angle} onChange={setAngle} />
      <View className="flex-row gap-2">
        <ComparePane
          key={referencePhoto?.id ?? 'no-reference'}
          title="Reference"
          subtitle={reference ? formatVisit(reference) : 'No other look yet'}
          photo={referencePhoto}
          aspectRatio={aspectRatio}
          emptyText={`The reference has no ${angle} photo`}
        />
        <ComparePane
          key={photo?.id ?? 'no-photo'}
          title={isToday ? 'Today' : 'This day'}
          subtitle={formatVisit(look)}
          photo={photo}
          aspectRatio={aspectRatio}
          emptyText="Match the light and the distance"
        />
      </View>
      {reference && references.length > 1 && (
        <Select
          label="Reference look"
          options={references.map((other) => ({
            value: other.id,
            label: joinDetails([formatVisit(other), other.title || getLookName(other)]),
          }))}
          value={reference.id}
          onChange={setReferenceId}
        />
      )}
      {reference && reference.continuity_notes !== '' && (
        <Card>
          <DescriptionList
            items={[{ label: 'Continuity notes', value: reference.continuity_notes }]}
          />
        </Card>
      )}
    </ScreenLayout>
  )
}
