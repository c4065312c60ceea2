import { View } from 'react-native'

import { useAdapters } from '@/adapters'
import {
  Alert,
  Button,
  Card,
  DescriptionList,
  IconTile,
  Text,
  useConfirm,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { listDiscardedWith, type QueuedMutation, type Refusal } from '@/offline/mutations'
import { useMutationQueue } from '@/offline/useMutationQueue'

import { formatEditCount } from './editCount'
import { getRecordType } from './recordTypes'
import { describeRefusal, listTypedValues, type TypedValue } from './refusalText'
import { listResolutions, useRefusalCode } from './resolutions'

const MAX_SHOWN_LENGTH = 300

/** Keeps the card's buttons in reach of a long note. "Copy text" still copies all of it. */
function truncateValue({ label, value }: TypedValue): TypedValue {
  const isTooLong = value.length > MAX_SHOWN_LENGTH
  return { label, value: isTooLong ? `${value.slice(0, MAX_SHOWN_LENGTH)}…` : value }
}

type Props = { mutation: QueuedMutation; refusal: Refusal }

export function RefusedEditCard({ mutation, refusal }: Props) {
  const queue = useMutationQueue()
  const format = useFormatters()
  const confirm = useConfirm()
  const showToast = useToast()
  const { clipboard } = useAdapters()
  const code = useRefusalCode(mutation, refusal)
  const typedValues = listTypedValues(mutation.body ?? {}, format)

  async function copyText() {
    await clipboard.copyText(typedValues.map(({ label, value }) => `${label}: ${value}`).join('\n'))
    showToast({ message: 'Copied' })
  }

  async function discardEdit() {
    const dependents = listDiscardedWith(queue.mutations, mutation).slice(1)
    const dependentLabels = dependents.map(({ label }) => label).join(', ')
    const isConfirmed = await confirm({
      title: 'Discard this edit?',
      message:
        dependents.length > 0
          ? `This also discards ${formatEditCount(dependents.length)} made after it: ${dependentLabels}.`
          : `“${mutation.label}” will not be saved. This can’t be undone.`,
      confirmLabel: 'Discard edit',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (isConfirmed) queue.discard(mutation.id)
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={getRecordType(mutation.resourceType).icon} />
        <Text role="heading" variant="bodyStrong" className="flex-1">
          {mutation.label}
        </Text>
      </View>
      <Alert tone="danger" message={describeRefusal({ ...refusal, code }, format)} />
      {typedValues.length > 0 && <DescriptionList items={typedValues.map(truncateValue)} />}
      <View className="flex-row flex-wrap gap-2">
        {listResolutions(queue, mutation, code).map((resolution, index) => (
          <Button
            key={resolution.label}
            size="small"
            variant={index === 0 ? 'primary' : 'outline'}
            className="grow"
            {...resolution}
          />
        ))}
      </View>
      <View className="-my-1 flex-row flex-wrap justify-center gap-2">
        {typedValues.length > 0 && (
          <Button
            size="small"
            variant="ghost"
            icon="copy-outline"
            label="Copy text"
            onPress={() => void copyText()}
          />
        )}
        <Button
          size="small"
          variant="ghost"
          icon="trash-outline"
          label="Discard"
          onPress={() => void discardEdit()}
        />
      </View>
    </Card>
  )
}
