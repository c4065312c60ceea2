import { useFormik } from 'formik'
import { View } from 'react-native'
import { z } from 'zod'

import { useClientQuery } from '@/api/clients'
import type { Project } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { useProjectEdits } from '@/api/projects'
import {
  createValidator,
  FormNumberField,
  FormSheet,
  FormTextField,
  ListCard,
  ListItem,
  SectionHeader,
  Text,
  useSheetState,
} from '@/components'
import { ClientPicker } from '@/features/bookings/pickers/ClientPicker'
import { describeNetDays } from '@/features/documents/documentText'
import { diffValues } from '@/offline/patches'

const formSchema = z.object({
  po_number: z.string().max(200, 'Use 200 characters or fewer'),
  net_days: z.number().max(365, 'Enter 365 or less').nullable(),
})

type Props = { project: Project }

export function BillToSection({ project }: Props) {
  const sheet = useSheetState<null>()
  const payer = useClientQuery(project.payer_id ?? project.client_id).data
  const defaultNetDays = useInvoiceSettingsQuery().data?.default_net_days
  const netDays = project.net_days ?? defaultNetDays

  return (
    <>
      <SectionHeader
        title="Bill to"
        detail={netDays === undefined ? undefined : describeNetDays(netDays)}
      />
      <ListCard>
        <ListItem
          title={payer?.name ?? 'Client'}
          subtitle={payer?.billing_contact}
          trailing={
            <View className="max-w-[45%] items-end">
              <Text variant="caption" color="textSecondary">
                PO number
              </Text>
              <Text
                variant="bodyStrong"
                color={project.po_number ? 'text' : 'primary'}
                numberOfLines={1}
              >
                {project.po_number || 'Add'}
              </Text>
            </View>
          }
          showChevron={false}
          onPress={() => sheet.open(null)}
        />
      </ListCard>
      <BillToSheet
        key={sheet.key}
        project={project}
        defaultNetDays={defaultNetDays}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </>
  )
}

type SheetProps = Props & { defaultNetDays?: number; visible: boolean; onClose: () => void }

function BillToSheet({ project, defaultNetDays, visible, onClose }: SheetProps) {
  const { updateProject } = useProjectEdits()
  const { client_id, payer_id, po_number, net_days } = project
  const formik = useFormik({
    initialValues: { payer_id, po_number, net_days },
    validate: createValidator(formSchema),
    onSubmit: saveBilling,
  })

  function saveBilling() {
    updateProject(project, diffValues(formik.initialValues, formik.values))
    onClose()
  }

  return (
    <FormSheet title="Bill to" formik={formik} visible={visible} onClose={onClose}>
      <ClientPicker
        label="Who pays"
        value={formik.values.payer_id ?? client_id}
        onChange={(id) => void formik.setFieldValue('payer_id', id === client_id ? null : id)}
      />
      <FormTextField name="po_number" label="PO number" autoCapitalize="characters" />
      <FormNumberField
        name="net_days"
        label="Payment terms"
        suffix="days"
        placeholder={String(defaultNetDays ?? '')}
        hint="New invoices use these, with the billing contact and address from the payer’s profile."
      />
    </FormSheet>
  )
}
