import { fireEvent, render, screen } from '@testing-library/react-native'

import { DatePicker, MultipleDatePicker } from './DatePicker'
import { listMonthWeeks } from './monthGrid'

test('a date before minDate is disabled', () => {
  render(<DatePicker today="2027-06-12" minDate="2027-06-12" value={null} onChange={jest.fn()} />)

  expect(screen.getByTestId('date-2027-06-11')).toBeDisabled()
})

test('several dates are reported in calendar order', () => {
  const onChange = jest.fn()
  render(<MultipleDatePicker today="2027-06-12" value={['2027-06-19']} onChange={onChange} />)

  fireEvent.press(screen.getByTestId('date-2027-06-16'))

  expect(onChange).toHaveBeenCalledWith(['2027-06-16', '2027-06-19'])
})

test.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
])('with firstWeekday=%i the grid of January 2027 starts on %s', (firstWeekday, expectedDate) => {
  expect(listMonthWeeks('2027-01', firstWeekday)[0]?.[0]).toBe(expectedDate)
})
