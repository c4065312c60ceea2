import { act, fireEvent, screen } from '@testing-library/react-native'
import { parseISO } from 'date-fns/parseISO'

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab'

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(control))
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name)
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name)
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

/** Sets a DateField to `date` (YYYY-MM-DD). */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `))
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', parseISO(date))
  await pressButton('Done')
}
