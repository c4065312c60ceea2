import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import type { Project } from '@/api/generated'
import { useProjectEdits } from '@/api/projects'
import { useRateCardEdits, useRateCardsQuery } from '@/api/rateCards'
import {
  Button,
  createValidator,
  ListCard,
  ScreenLayout,
  Select,
  Switch,
  useUnsavedChangesGuard,
} from '@/components'
import { ProjectBoundary } from '@/features/projects/ProjectBoundary'

import { RatesFields } from './RatesFields'
import { ratesFormSchema, toRates, toRatesFormValues } from './ratesForm'

const TITLE = 'Rates for this job'

type Props = { projectId: string }

export function ProjectRatesScreen({ projectId }: Props) {
  return (
    <ProjectBoundary projectId={projectId} navigationTitle={TITLE}>
      {(project) => <ProjectRatesForm project={project} />}
    </ProjectBoundary>
  )
}

function ProjectRatesForm({ project }: { project: Project }) {
  const cards = useRateCardsQuery().data ?? []
  const { updateProject } = useProjectEdits()
  const { createRateCard } = useRateCardEdits()
  const [copiedCardId, setCopiedCardId] = useState<string | null>(null)
  const [createsCard, setCreatesCard] = useState(true)
  const formik = useFormik({
    initialValues: toRatesFormValues(project.rates),
    validate: createValidator(ratesFormSchema),
    onSubmit: saveRates,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const offersCard = cards.length === 0 && !project.rates

  function saveRates() {
    const rates = toRates(formik.values)
    if (formik.dirty) updateProject(project, { rates })
    if (offersCard && createsCard) createRateCard({ name: 'Standard', rates })
    leaveScreen()
  }

  function copyCard(cardId: string) {
    setCopiedCardId(cardId)
    void formik.setValues(toRatesFormValues(cards.find(({ id }) => id === cardId)?.rates ?? null))
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={TITLE}
        footer={<Button label="Save rates" onPress={() => void formik.submitForm()} />}
      >
        {cards.length > 0 && (
          <Select
            label="Copy a rate card"
            hint={`Changes here apply to every day of ${project.title}, and to no other job.`}
            options={cards.map(({ id, name }) => ({ value: id, label: name }))}
            value={copiedCardId}
            onChange={copyCard}
          />
        )}
        <RatesFields />
        {offersCard && (
          <ListCard>
            <Switch
              label="Keep as my rate card"
              subtitle="New jobs then start with these rates"
              value={createsCard}
              onChange={setCreatesCard}
            />
          </ListCard>
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
