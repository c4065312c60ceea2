import { useState } from 'react'

import { Alert, RadioGroup, type Option } from '@/components'
import { formatCount } from '@/formatting/text'

export type Scope = 'one' | 'following'

type Props = {
  followingCount: number
  /** One line for each conflict that changing all following would cause. */
  conflictTexts: string[]
  onChange: (scope: Scope) => void
}

export function ScopeChoice({ followingCount, conflictTexts, onChange }: Props) {
  const [scope, setScope] = useState<Scope>('one')
  const options: Option<Scope>[] = [
    { value: 'one', label: 'Only this visit' },
    { value: 'following', label: `This and ${formatCount(followingCount, 'following visit')}` },
  ]

  return (
    <>
      <RadioGroup
        options={options}
        value={scope}
        onChange={(value) => {
          setScope(value)
          onChange(value)
        }}
      />
      {scope === 'following' && conflictTexts.length > 0 && (
        <Alert
          icon="alert-circle"
          title={`Saving keeps ${formatCount(conflictTexts.length, 'conflict')}.`}
          message={`\n${conflictTexts.join('\n')}`}
        />
      )}
    </>
  )
}
