import { fireEvent, render, screen } from '@testing-library/react-native'

import { ListItem } from './ListItem'
import { PagedListCard } from './PagedListCard'

function renderCard() {
  render(
    <PagedListCard
      items={['Amara', 'Dana', 'Imani']}
      renderItem={(name) => <ListItem key={name} title={name} />}
      initialRowCount={2}
      moreLabel="Show more"
    />,
  )
}

test('omits the rows past initialRowCount', () => {
  renderCard()

  expect(screen.queryByText('Imani')).not.toBeOnTheScreen()
})

test('the last row shows the omitted rows', () => {
  renderCard()

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }))

  expect(screen.getByText('Imani')).toBeOnTheScreen()
})
