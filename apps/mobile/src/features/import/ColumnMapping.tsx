import { useState } from 'react'

import type { ImportField } from '@/api/clientImport'
import type { ImportColumn } from '@/api/generated'
import { Badge, ListCard, ListItem, SectionHeader, SelectSheet } from '@/components'

import { FIELD_LABELS } from './importText'

const FIELD_OPTIONS = Object.entries(FIELD_LABELS).map(([value, label]) => ({
  value: value as ImportField,
  label,
}))

type Props = {
  columns: ImportColumn[]
  mapping: ImportField[]
  onChange: (mapping: ImportField[]) => void
}

/** Lists the columns that hold any value, each with the field that it is imported as. */
export function ColumnMapping({ columns, mapping, onChange }: Props) {
  const rows = columns
    .map(({ header, sample }, index) => ({
      index,
      sample,
      title: header || `Column ${index + 1}`,
      field: mapping[index] ?? 'ignore',
    }))
    .filter(({ sample }) => sample !== '')

  return (
    <>
      <SectionHeader title="Columns" detail="Tap one to change it" />
      <ListCard>
        {rows.map(({ index, ...row }) => (
          <ColumnRow
            key={index}
            {...row}
            onChange={(field) => onChange(mapping.map((other, i) => (i === index ? field : other)))}
          />
        ))}
      </ListCard>
    </>
  )
}

type ColumnRowProps = {
  title: string
  sample: string
  field: ImportField
  onChange: (field: ImportField) => void
}

function ColumnRow({ title, sample, field, onChange }: ColumnRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <ListItem
        title={title}
        subtitle={sample.split('\n')[0]}
        accessibilityLabel={`${title}, ${FIELD_LABELS[field]}`}
        trailing={
          <Badge label={FIELD_LABELS[field]} tone={field === 'ignore' ? 'neutral' : 'brand'} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`Import “${title}” as`}
        options={FIELD_OPTIONS}
        value={field}
        onChange={onChange}
      />
    </>
  )
}
