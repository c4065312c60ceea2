import type { ComponentProps } from 'react'
import { View } from 'react-native'

import type { Document } from '@/api/generated'
import { Button } from '@/components'

import type { DocumentCommands } from './useDocumentCommands'

type ButtonProps = ComponentProps<typeof Button>

/** Returns the secondary and the primary button. */
function chooseButtons(document: Document, commands: DocumentCommands): [ButtonProps, ButtonProps] {
  const { type, status } = document
  const disabled = !commands.isOnline
  const send = { label: 'Send link', disabled, onPress: commands.send }
  const recordPayment = { label: 'Record payment', disabled, onPress: commands.recordPayment }
  const sharePdf = {
    label: 'Share PDF',
    disabled,
    loading: commands.isDownloading,
    onPress: commands.sharePdf,
  }
  const convert = {
    label: 'Make invoice',
    disabled,
    loading: commands.pendingAction === 'convert',
    onPress: commands.convert,
  }

  if (status === 'void') {
    const loading = commands.pendingAction === 'duplicate'
    return [sharePdf, { label: 'Duplicate', disabled, loading, onPress: commands.duplicate }]
  }
  if (status === 'paid') return [sharePdf, send]
  if (type === 'invoice') return [recordPayment, send]
  if (document.invoice_id) {
    return [sharePdf, { label: 'Open invoice', onPress: commands.openInvoice }]
  }
  if (status === 'accepted') return [{ ...recordPayment, label: 'Add deposit' }, convert]
  if (status === 'expired') return [convert, { label: 'Extend', onPress: commands.edit }]
  return [convert, send]
}

type Props = { document: Document; commands: DocumentCommands }

export function DocumentFooter({ document, commands }: Props) {
  const [secondary, primary] = chooseButtons(document, commands)
  return (
    <View className="flex-row gap-3">
      <Button variant="outline" className="flex-auto" {...secondary} />
      <Button className="flex-auto" {...primary} />
    </View>
  )
}
