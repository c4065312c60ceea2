import { useFormikContext } from 'formik'
import { useState } from 'react'

import type { Booking, Look } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import { BottomSheet, Button, ListCard, useConfirm } from '@/components'

import { LookRow } from '../LookRow'
import { listClientIds, selectPersonLooks, type Person } from '../people'
import { copyFormValues, type LookFormValues } from './lookFormValues'

const MAX_SOURCE_COUNT = 30

type Props = { booking: Booking; person: Person }

export function CopyLookButton({ booking, person }: Props) {
  const confirm = useConfirm()
  const { values, dirty, setValues } = useFormikContext<LookFormValues>()
  const looks = useClientLooksQuery(listClientIds(booking)).data ?? []
  const { otherLooks } = selectPersonLooks(looks, booking, person)
  const [isOpen, setIsOpen] = useState(false)
  if (otherLooks.length === 0) return null

  async function copyLook(source: Look) {
    setIsOpen(false)
    const isEmpty = !dirty && values.products.length === 0
    const isConfirmed =
      isEmpty ||
      (await confirm({
        title: 'Replace this look?',
        message: 'The products, chart and notes here are replaced by the copy.',
        confirmLabel: 'Replace',
      }))
    if (isConfirmed) await setValues(copyFormValues(source))
  }

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        icon="copy-outline"
        label="Copy an earlier look"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title="Copy a look">
        <ListCard>
          {otherLooks.slice(0, MAX_SOURCE_COUNT).map((look) => (
            <LookRow key={look.id} look={look} onPress={() => void copyLook(look)} />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  )
}
