import { fireEvent, render, screen } from '@testing-library/react-native'

import { Button } from './Button'
import { useToast, useToastClearance } from './ToastProvider'
import { UiProvider } from './UiProvider'

function SaveButton() {
  const showToast = useToast()
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
}

function BottomBar({ height }: { height: number }) {
  useToastClearance(height)
  return null
}

function TestScreen({ barHeight }: { barHeight?: number }) {
  return (
    <>
      <SaveButton />
      {barHeight !== undefined && <BottomBar height={barHeight} />}
    </>
  )
}

test('a toast shows 12 points above a tall bottom bar', async () => {
  render(<TestScreen barHeight={125} />, { wrapper: UiProvider })

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }))

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 137 })
})

test('a toast returns to its default offset when the bottom bar unmounts', async () => {
  render(<TestScreen barHeight={125} />, { wrapper: UiProvider })
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }))

  screen.rerender(<TestScreen />)

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 88 })
})
