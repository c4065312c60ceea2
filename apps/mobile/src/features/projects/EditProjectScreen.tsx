import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import type { Project } from '@/api/generated'
import { useProjectEdits } from '@/api/projects'
import {
  Button,
  createValidator,
  FormTextField,
  Link,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '@/components'
import { ClientPicker } from '@/features/bookings/pickers/ClientPicker'
import { diffValues } from '@/offline/patches'

import { ProjectBoundary } from './ProjectBoundary'

const projectFormSchema = z.object({
  title: z.string().trim().min(1, 'Name this project').max(200, 'Use 200 characters or fewer'),
  notes: z.string().max(20_000, 'Use 20,000 characters or fewer'),
})

type Props = { projectId: string }

export function EditProjectScreen({ projectId }: Props) {
  return (
    <ProjectBoundary projectId={projectId} navigationTitle="Edit project">
      {(project) => <ProjectForm project={project} />}
    </ProjectBoundary>
  )
}

function ProjectForm({ project }: { project: Project }) {
  const { updateProject } = useProjectEdits()
  const formik = useFormik({
    initialValues: { title: project.title, payer_id: project.payer_id, notes: project.notes },
    validate: createValidator(projectFormSchema),
    onSubmit: saveProject,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const { payer_id } = formik.values
  const setPayer = (clientId: string | null) =>
    void formik.setFieldValue('payer_id', clientId === project.client_id ? null : clientId)

  function saveProject() {
    updateProject(project, diffValues(formik.initialValues, formik.values))
    leaveScreen()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle="Edit project"
        footer={<Button label="Save project" onPress={() => void formik.submitForm()} />}
      >
        <FormTextField name="title" label="Title" />
        <ClientPicker label="Who pays" value={payer_id ?? project.client_id} onChange={setPayer} />
        {payer_id && <Link label="Bill the client instead" onPress={() => setPayer(null)} />}
        <FormTextField name="notes" label="Notes" hint="Only you see these." multiline />
      </ScreenLayout>
    </FormikProvider>
  )
}
