import type { ReactNode } from 'react'
import { Modal, Platform } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { FullWindowOverlay } from 'react-native-screens'

import { ScrollToViewContext } from './scrollToView'

type Props = { label?: string; onRequestClose: () => void; children: ReactNode }

/**
 * Renders `children` above the whole app. iOS cannot present two sibling Modals, so it uses a
 * window overlay, which stacks. Android needs the Modal for its back button.
 */
export function Overlay({ label, onRequestClose, children }: Props) {
  const content = (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
    </GestureHandlerRootView>
  )

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  )
}
