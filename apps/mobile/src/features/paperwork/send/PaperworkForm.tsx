import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import { useBusiness } from '@/api/business'
import type { PaperworkLink } from '@/api/generated'
import { useSendPaperwork } from '@/api/paperworkLinks'
import { useTemplatePreviewQuery } from '@/api/templates'
import {
  Alert,
  Button,
  FormMoneyField,
  FormSelect,
  FormSwitch,
  ListCard,
  navigateBack,
  ScreenLayout,
  SectionHeader,
} from '@/components'
import { describeNumber } from '@/features/documents/documentText'
import { openNewDocument } from '@/features/documents/openNewDocument'
import { ContractPreview, isResolved } from '@/features/templates/ContractPreview'
import { getTemplateSelectProps } from '@/features/templates/templateOptions'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { DeliverySheet } from '../DeliverySheet'
import { getPaperworkDeliveryText } from '../deliveryText'
import {
  describeConfirmation,
  findDepositDocument,
  listOpenQuotes,
  suggestSteps,
  type PaperworkSources,
  type StepValues,
} from './paperworkSteps'
import { useCreatedRecordEffect } from './useCreatedRecordEffect'

type Props = { sources: PaperworkSources }

export function PaperworkForm({ sources }: Props) {
  const { booking, documents, templates } = sources
  const business = useBusiness()
  const format = useFormatters()
  const isOnline = useIsOnline()
  const request = useSendPaperwork()
  const [isSending, setIsSending] = useState(false)
  const [initialValues] = useState(() => suggestSteps(sources))
  const formik = useFormik<StepValues>({
    initialValues,
    validate: ({ includes_deposit, deposit_cents, quote_id }) =>
      includes_deposit && !deposit_cents && !findDepositDocument(documents, quote_id)
        ? { deposit_cents: 'Enter the deposit' }
        : {},
    onSubmit: () => setIsSending(true),
  })

  // A quote or template that the artist creates from a picker is chosen when they come back.
  const openQuotes = listOpenQuotes(documents)
  useCreatedRecordEffect(openQuotes, ({ id }) => void formik.setFieldValue('quote_id', id))
  useCreatedRecordEffect(templates, ({ id, type }) => {
    void formik.setFieldValue(type === 'contract' ? 'contract_template_id' : 'form_template_id', id)
  })

  const { quote_id, contract_template_id, form_template_id, includes_deposit } = formik.values
  const depositDocument = findDepositDocument(documents, quote_id)
  const asksForAmount = includes_deposit && !depositDocument
  const deposit_cents = asksForAmount ? formik.values.deposit_cents || null : null
  const steps = { ...formik.values, deposit_cents, booking_id: booking.id }
  const contract = templates.find(({ id }) => id === contract_template_id)
  const previewQuery = useTemplatePreviewQuery(
    contract ? { body: contract.body, booking_id: booking.id, quote_id, deposit_cents } : null,
  )
  const hasStep = [quote_id, contract, form_template_id, includes_deposit].some(Boolean)
  const hasDeposit = includes_deposit || Boolean(depositDocument) || booking.deposit_cents > 0
  const isContractReady = !contract || Boolean(previewQuery.data && isResolved(previewQuery.data))
  const selectProps = { clearable: true, placeholder: 'Not included' }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle="Send paperwork"
        overline={format.formatDate(booking.start_at, 'long')}
        title={booking.client.name}
        footer={
          <Button
            label={isOnline ? 'Continue to send' : 'Sending needs a connection'}
            disabled={!isOnline || !hasStep || !isContractReady}
            onPress={formik.handleSubmit}
          />
        }
      >
        <FormSelect
          {...selectProps}
          name="quote_id"
          label="Quote"
          options={openQuotes.map((quote) => ({
            value: quote.id,
            label: `${describeNumber(quote)} · ${format.formatMoney(quote.totals_cents.total)}`,
          }))}
          createAction={{
            label: 'New quote',
            onPress: () => openNewDocument('quote', { booking_id: booking.id }),
          }}
        />
        <FormSelect
          {...selectProps}
          {...getTemplateSelectProps(templates, 'contract')}
          name="contract_template_id"
          label="Contract"
        />
        <FormSelect
          {...selectProps}
          {...getTemplateSelectProps(templates, 'intake')}
          name="form_template_id"
          label="Intake form"
        />
        <ListCard>
          <FormSwitch
            name="includes_deposit"
            label="Ask for the deposit"
            subtitle={
              depositDocument &&
              `${format.formatMoney(depositDocument.deposit_cents)}, from ${describeNumber(depositDocument)}`
            }
          />
        </ListCard>
        {asksForAmount && (
          <FormMoneyField name="deposit_cents" label="Deposit" moneyFormat={format.moneyFormat} />
        )}
        {booking.status === 'requested' && hasStep && (
          <Alert tone="info" message={describeConfirmation(hasDeposit, Boolean(contract))} />
        )}
        {contract && (
          <>
            <SectionHeader title="Contract preview" />
            <ContractPreview query={previewQuery} />
          </>
        )}
      </ScreenLayout>
      {isSending && (
        <DeliverySheet<PaperworkLink>
          {...getPaperworkDeliveryText(business)}
          email={booking.client.email}
          request={request}
          send={(delivery, callbacks) => request.mutate({ ...delivery, ...steps }, callbacks)}
          onSent={navigateBack}
          onClose={() => setIsSending(false)}
        />
      )}
    </FormikProvider>
  )
}
