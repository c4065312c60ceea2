import { useState } from 'react'
import { View } from 'react-native'

import type { Service } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import {
  ActionSheet,
  Button,
  Field,
  ReorderableList,
  useFormField,
  type SheetAction,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

import { LineItemRow } from '../LineItemRow'
import { MAX_LINE_COUNT, type LineValues } from './documentFormValues'
import { LineItemSheet, type LineDraft } from './LineItemSheet'

function createLine(description: string): LineDraft {
  return { id: createId(), description, qty: '1', unit_cents: null }
}

function getFixedPrice(service: Service): number | null {
  return service.price_type === 'fixed' ? service.price_cents : null
}

export function LineItemList() {
  const format = useFormatters()
  const services = useServicesQuery().data ?? []
  const { value: lines, error, setValue: setLines } = useFormField<LineValues[]>('line_items')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [editedLine, setEditedLine] = useState<LineDraft | null>(null)

  const isListed = (line: LineDraft) => lines.some(({ id }) => id === line.id)
  const addCustomLine = () => setEditedLine(createLine(''))

  function saveLine(line: LineValues) {
    setLines(
      isListed(line)
        ? lines.map((other) => (other.id === line.id ? line : other))
        : [...lines, line],
    )
    setEditedLine(null)
  }

  function removeLine(line: LineDraft) {
    setLines(lines.filter(({ id }) => id !== line.id))
    setEditedLine(null)
  }

  function toServiceAction(service: Service): SheetAction {
    const price = getFixedPrice(service)
    return {
      label: service.name,
      subtitle: price === null ? 'Set the price' : format.formatMoney(price),
      icon: 'brush-outline',
      onPress: () =>
        price === null
          ? setEditedLine(createLine(service.name))
          : saveLine({ ...createLine(service.name), unit_cents: price }),
    }
  }

  return (
    <>
      <Field label="Line items" error={error}>
        <View className="gap-2">
          {lines.length > 0 && (
            <ReorderableList
              items={lines}
              getKey={(line) => line.id}
              getLabel={(line) => line.description}
              renderItem={(line) => <LineItemRow line={line} onPress={() => setEditedLine(line)} />}
              onReorder={setLines}
            />
          )}
          <Button
            variant="tonal"
            size="small"
            icon="add"
            label="Add line item"
            disabled={lines.length >= MAX_LINE_COUNT}
            onPress={services.length === 0 ? addCustomLine : () => setIsPickerOpen(true)}
          />
        </View>
      </Field>
      <ActionSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Add a line item"
        actions={[
          {
            label: 'Write your own',
            subtitle: 'Travel, kit fee, products, anything else',
            icon: 'create-outline',
            onPress: addCustomLine,
          },
          ...services.map(toServiceAction),
        ]}
      />
      {editedLine && (
        <LineItemSheet
          line={editedLine}
          onSave={saveLine}
          onRemove={isListed(editedLine) ? () => removeLine(editedLine) : undefined}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  )
}
