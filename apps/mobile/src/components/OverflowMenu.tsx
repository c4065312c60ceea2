import { useState } from 'react'

import { ActionSheet, type SheetAction } from './ActionSheet'
import { IconButton } from './IconButton'

type Props = {
  title: string
  message?: string
  actions: SheetAction[]
  /** The accessible name of the button. */
  label?: string
}

/** A header button that opens an ActionSheet. */
export function OverflowMenu({ label = 'More actions', ...sheet }: Props) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton
        variant="inverse"
        icon="ellipsis-horizontal"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...sheet} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
