import { useFormikContext } from 'formik'

import type { Service } from '@/api/generated'
import {
  Alert,
  Field,
  FormMoneyField,
  FormNumberField,
  SectionHeader,
  SegmentedControl,
  type Option,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import type { ServiceFormValues } from './serviceFormValues'

const DEFAULT_DEPOSIT_PERCENT = 30

const PRICE_TYPE_OPTIONS: Option<Service['price_type']>[] = [
  { value: 'fixed', label: 'Set price' },
  { value: 'quote', label: 'By quote' },
]

const DEPOSIT_TYPE_OPTIONS: Option<Service['deposit_type']>[] = [
  { value: 'none', label: 'None' },
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Amount' },
  { value: 'full', label: 'In full' },
]

export function PriceSection() {
  const { values, setFieldValue } = useFormikContext<ServiceFormValues>()
  const { moneyFormat } = useFormatters()

  return (
    <>
      <SectionHeader title="Price" />
      <SegmentedControl
        accessibilityLabel="Price type"
        options={PRICE_TYPE_OPTIONS}
        value={values.price_type}
        onChange={(priceType) => void setFieldValue('price_type', priceType)}
      />
      {values.price_type === 'quote' ? (
        <Alert
          tone="accent"
          icon="chatbubble-ellipses"
          message="Clients send a request and pay nothing yet. You reply with a quote."
        />
      ) : (
        <>
          <FormMoneyField name="price_cents" label="Price before tax" moneyFormat={moneyFormat} />
          <DepositFields />
        </>
      )}
    </>
  )
}

function DepositFields() {
  const { values, setValues } = useFormikContext<ServiceFormValues>()
  const { moneyFormat } = useFormatters()

  // `deposit_value` is a percentage or an amount depending on the type, so it never carries over.
  function changeDepositType(depositType: Service['deposit_type']) {
    if (depositType === values.deposit_type) return
    const depositValue = depositType === 'percent' ? DEFAULT_DEPOSIT_PERCENT : null
    void setValues({ ...values, deposit_type: depositType, deposit_value: depositValue })
  }

  return (
    <>
      <Field label="Deposit to book">
        <SegmentedControl
          accessibilityLabel="Deposit to book"
          options={DEPOSIT_TYPE_OPTIONS}
          value={values.deposit_type}
          onChange={changeDepositType}
        />
      </Field>
      {values.deposit_type === 'percent' && (
        <FormNumberField name="deposit_value" label="Deposit percentage" suffix="%" />
      )}
      {values.deposit_type === 'fixed' && (
        <FormMoneyField name="deposit_value" label="Deposit amount" moneyFormat={moneyFormat} />
      )}
    </>
  )
}
