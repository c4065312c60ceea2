import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { Button } from './Button'
import { useConfirm } from './ConfirmationProvider'
import { UiProvider } from './UiProvider'

function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm()
  return (
    <Button
      label="Delete"
      onPress={() =>
        confirm({ title: 'Delete Dana?', confirmLabel: 'Delete client' }).then(onAnswer)
      }
    />
  )
}

test.each([
  ['Delete client', true],
  ['Cancel', false],
  ['Dismiss', false],
])('pressing %s resolves the confirmation to %s', async (name, expectedAnswer) => {
  const onAnswer = jest.fn()
  render(<DeleteButton onAnswer={onAnswer} />, { wrapper: UiProvider })
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }))

  fireEvent.press(screen.getByRole('button', { name }))

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer))
})
