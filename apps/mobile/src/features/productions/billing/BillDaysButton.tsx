import type { ComponentProps } from 'react'

import type { Project } from '@/api/generated'
import { Button, useSheetState } from '@/components'

import { BillDaysSheet } from './BillDaysSheet'

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { project: Project }

export function BillDaysButton({ project, ...buttonProps }: Props) {
  const sheet = useSheetState<Project>()

  return (
    <>
      <Button icon="receipt-outline" {...buttonProps} onPress={() => sheet.open(project)} />
      {sheet.subject && (
        <BillDaysSheet
          key={sheet.key}
          project={project}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
