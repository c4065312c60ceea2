import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Formik } from 'formik'
import { z } from 'zod'

import { Button } from '../Button'
import { createValidator } from './createValidator'
import { FormMoneyField } from './FormMoneyField'

const EUROS = { locale: 'de-DE', currency: 'EUR', exponent: 2 }
const schema = z.object({ price_cents: z.number().min(100, 'Charge at least 1 €').nullable() })

async function submitPrice(text: string) {
  const onSubmit = jest.fn()
  render(
    <Formik
      initialValues={{ price_cents: 500 }}
      validate={createValidator(schema)}
      onSubmit={(values) => onSubmit(values)}
    >
      {({ submitForm }) => (
        <>
          <FormMoneyField name="price_cents" label="Price" moneyFormat={EUROS} />
          <Button label="Save" onPress={submitForm} />
        </>
      )}
    </Formik>,
  )
  await act(async () => fireEvent.changeText(screen.getByLabelText('Price'), text))
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })))
  return onSubmit
}

test('submits an amount typed in the locale as minor units', async () => {
  expect(await submitPrice('1.234,50')).toHaveBeenCalledWith({ price_cents: 123450 })
})

test('submits empty text as null', async () => {
  expect(await submitPrice('')).toHaveBeenCalledWith({ price_cents: null })
})

test('malformed text blocks the submit', async () => {
  expect(await submitPrice('1,2,3')).not.toHaveBeenCalled()
})

test('malformed text stays in the input', async () => {
  await submitPrice('1,2,3')

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,2,3')
})

test('shows the message of the schema', async () => {
  await submitPrice('0,50')

  expect(screen.getByText('Charge at least 1 €')).toBeOnTheScreen()
})
