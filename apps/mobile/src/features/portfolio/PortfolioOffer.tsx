import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { usePhotoEdits } from '@/api/photos'
import { Button, Card, Checkbox, Divider, SectionHeader } from '@/components'
import { findBeforeAndAfter } from '@/features/photos/photoGroups'
import { useBookingPhotos } from '@/features/photos/useBookingPhotos'

import { BeforeAfterPair } from './BeforeAfterPair'
import { useAddToPortfolio } from './useAddToPortfolio'

type Props = { booking: Booking }

/** At check-out: keep the result as finished work, and add it or the pair to the portfolio. */
export function PortfolioOffer({ booking }: Props) {
  const { before, after } = findBeforeAndAfter(useBookingPhotos(booking))
  const { setStage } = usePhotoEdits()
  const { addAndEdit, findItem } = useAddToPortfolio()
  if (!after) return null

  const addLabel = before ? 'Add the pair to my portfolio' : 'Add to my portfolio'
  return (
    <>
      <SectionHeader title={before ? 'Before and after' : 'Keep this look'} />
      <Card padded={false}>
        {before && <BeforeAfterPair before={before} after={after} />}
        <View className="px-4 pb-4 pt-1">
          <Checkbox
            label="Save as finished work"
            subtitle="Marks this look in their history"
            checked={after.stage === 'finished'}
            onChange={(isChecked) => setStage(after, isChecked ? 'finished' : 'check_out')}
          />
          <Divider className="mb-4" />
          <Button
            variant="tonal"
            size="small"
            icon={findItem(after) ? 'checkmark' : 'sparkles-outline'}
            label={findItem(after) ? 'In your portfolio' : addLabel}
            onPress={() => addAndEdit({ photo: after, pairPhoto: before })}
          />
        </View>
      </Card>
    </>
  )
}
