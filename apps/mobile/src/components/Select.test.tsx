import { fireEvent, render, screen } from '@testing-library/react-native'

import { Select } from './Select'

const OPTIONS = [
  { value: 'sao-paulo', label: 'São Paulo' },
  ...Array.from({ length: 20 }, (_, index) => ({ value: `city-${index}`, label: `City ${index}` })),
]

function openSelect(onChange = jest.fn()) {
  render(<Select label="City" options={OPTIONS} value={null} onChange={onChange} />)
  fireEvent.press(screen.getByRole('button', { name: 'City, Choose' }))
}

test('search ignores case and accents', async () => {
  openSelect()

  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'SAO')

  expect(await screen.findByRole('radio')).toHaveAccessibleName('São Paulo')
})

test('reports the value of the pressed option', async () => {
  const onChange = jest.fn()
  openSelect(onChange)

  fireEvent.press(await screen.findByRole('radio', { name: 'São Paulo' }))

  expect(onChange).toHaveBeenCalledWith('sao-paulo')
})
