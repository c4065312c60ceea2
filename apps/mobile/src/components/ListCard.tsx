import { Children, Fragment, isValidElement, type ReactNode } from 'react'

import { Card } from './Card'
import { Divider } from './Divider'

type Props = { children: ReactNode; className?: string; testID?: string }

/** A card that draws a divider between its direct children. */
export function ListCard({ children, className = '', testID }: Props) {
  return (
    <Card padded={false} className={`px-4 ${className}`} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}
