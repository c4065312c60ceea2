import { useState } from 'react'

/** `subject` outlasts closing, for the exit transition. Each opening has a new `key`. */
export function useSheetState<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; key: number; visible: boolean }>({
    key: 0,
    visible: false,
  })

  return {
    ...state,
    open: (subject: Subject) => setState(({ key }) => ({ subject, key: key + 1, visible: true })),
    close: () => setState((current) => ({ ...current, visible: false })),
  }
}
