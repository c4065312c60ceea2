import { useFormik } from 'formik'
import { z } from 'zod'

import type { CrewContact, Project } from '@/api/generated'
import { useProjectEdits } from '@/api/projects'
import { Button, createValidator, FormSheet, FormTextField, useToast } from '@/components'
import { createId } from '@/offline/ids'
import { diffValues } from '@/offline/patches'

import { getNextSort } from './childRows'

const line = z.string().trim().max(200, 'Use 200 characters or fewer')

const formSchema = z.object({
  name: line.min(1, 'Enter a name'),
  role: line,
  phone: line.max(40, 'Use 40 characters or fewer').transform((phone) => phone || null),
  email: line
    .refine((email) => email === '' || z.email().safeParse(email).success, 'Check this address')
    .transform((email) => email || null),
})

type Props = {
  project: Project
  /** Null adds a contact. */
  contact: CrewContact | null
  visible: boolean
  onClose: () => void
}

export function CrewContactSheet({ project, contact, visible, onClose }: Props) {
  const showToast = useToast()
  const { updateProject } = useProjectEdits()
  const formik = useFormik({
    initialValues: {
      name: contact?.name ?? '',
      role: contact?.role ?? '',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
    },
    validate: createValidator(formSchema),
    onSubmit: (values) => {
      const fields = formSchema.parse(values)
      const change = contact
        ? { id: contact.id, ...diffValues<typeof fields>(contact, fields) }
        : { id: createId(), sort: getNextSort(project.crew_contacts), ...fields }
      updateProject(project, { crew_contacts: [change] })
      onClose()
    },
  })

  function removeContact(removed: CrewContact) {
    updateProject(project, { crew_contacts: [{ id: removed.id, deleted: true }] })
    onClose()
    showToast({
      message: `${removed.name} removed`,
      action: {
        label: 'Undo',
        onPress: () => updateProject(project, { crew_contacts: [removed] }),
      },
    })
  }

  return (
    <FormSheet
      title="Crew contact"
      formik={formik}
      visible={visible}
      onClose={onClose}
      secondaryAction={
        contact && <Button variant="ghost" label="Remove" onPress={() => removeContact(contact)} />
      }
    >
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FormTextField name="role" label="Role" placeholder="Producer, 1st AD, photographer…" />
      <FormTextField name="phone" label="Phone" keyboardType="phone-pad" />
      <FormTextField
        name="email"
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
      />
    </FormSheet>
  )
}
