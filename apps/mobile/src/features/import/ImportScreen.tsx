import { useState } from 'react'

import type { PickedDocument } from '@/adapters/documentPicker'
import type { ImportReport } from '@/api/generated'

import { ChooseFileStep } from './ChooseFileStep'
import { PreviewStep } from './PreviewStep'
import { ResultStep } from './ResultStep'

type Step =
  | { name: 'choose' }
  | { name: 'preview'; file: PickedDocument; report: ImportReport }
  | { name: 'result'; report: ImportReport }

export function ImportScreen() {
  const [step, setStep] = useState<Step>({ name: 'choose' })

  switch (step.name) {
    case 'choose':
      return (
        <ChooseFileStep onPreview={(file, report) => setStep({ name: 'preview', file, report })} />
      )
    case 'preview':
      return (
        <PreviewStep
          file={step.file}
          initialReport={step.report}
          onChangeFile={() => setStep({ name: 'choose' })}
          onImported={(report) => setStep({ name: 'result', report })}
        />
      )
    case 'result':
      return <ResultStep report={step.report} />
  }
}
