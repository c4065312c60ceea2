import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useSendDocument } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { PayLink } from '@/api/generated'
import { usePayLinkQuery, type PayableIds } from '@/api/paymentAccount'
import {
  Alert,
  Button,
  EmptyState,
  playImpactHaptic,
  QrCode,
  QueryBoundary,
  Skeleton,
  Text,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

const CODE_SIZE = 220

const UNAVAILABLE_TEXTS = {
  no_account: { title: 'Card payments are off', message: 'Set them up under Money, Payments.' },
  nothing_due: {
    title: 'Nothing to pay by card',
    message: 'It’s paid already, or needs an invoice first.',
  },
  amount_unsupported: {
    title: 'Stripe can’t take this amount',
    message: 'Take it another way, and record the payment.',
  },
  link_revoked: {
    title: 'The client’s link is revoked',
    message: 'Renew the link on this booking to show a code.',
  },
}

type Props = { ids: PayableIds }

/** A QR code that opens the pay page of a booking or an invoice. It turns into "Paid" by itself. */
export function PayNowCode({ ids }: Props) {
  const query = usePayLinkQuery(ids)
  const isOnline = useIsOnline()
  const skeleton = (
    <View className="items-center py-6">
      <Skeleton width={CODE_SIZE} height={CODE_SIZE} radius={16} />
    </View>
  )

  // A stored response may be for an amount that has since been paid.
  if (isOnline && query.isFetching && !query.isFetchedAfterMount) return skeleton
  return (
    <QueryBoundary compact query={query} skeleton={skeleton}>
      {(link) => <LinkContent link={link} />}
    </QueryBoundary>
  )
}

function LinkContent({ link }: { link: PayLink }) {
  const format = useFormatters()
  const isOnline = useIsOnline()
  const { status, url, amount_cents, document_id } = link
  const [wasReady, setWasReady] = useState(false)
  if (status === 'ready' && !wasReady) setWasReady(true)
  const isPaid = wasReady && status === 'nothing_due'

  useEffect(() => {
    if (isPaid) playImpactHaptic()
  }, [isPaid])

  if (isPaid)
    return <EmptyState compact motif="done" title="Paid" message="There’s nothing left to pay." />
  if ((status === 'draft' || status === 'link_revoked') && document_id) {
    return <SendLinkPrompt documentId={document_id} link={link} />
  }
  if (status !== 'ready' && status !== 'draft') {
    return <EmptyState compact motif="money" {...UNAVAILABLE_TEXTS[status]} />
  }
  return (
    <View className="gap-1">
      <Text variant="display" color="primary" className="text-center" maxFontSizeMultiplier={1.2}>
        {format.formatMoney(amount_cents)}
      </Text>
      {url !== null && <QrCode value={url} label="QR code of the pay page" size={CODE_SIZE} />}
      <Text variant="small" color="textSecondary" className="text-center">
        {isOnline
          ? 'They scan it with their camera, add a tip if they like, and pay. You’ll see it here.'
          : 'They can pay if their phone has signal. You’ll see it when you reconnect.'}
      </Text>
    </View>
  )
}

function SendLinkPrompt({ documentId, link }: { documentId: string; link: PayLink }) {
  const format = useFormatters()
  const isOnline = useIsOnline()
  const sending = useSendDocument(documentId)
  const isDraft = link.status === 'draft'

  return (
    <View className="gap-3">
      <Text color="textSecondary">
        {isDraft
          ? `The invoice for ${format.formatMoney(link.amount_cents)} is still a draft. Showing its code marks it as sent; no email goes out.`
          : 'This link was revoked. Showing a code makes a new one.'}
      </Text>
      {sending.error && <Alert message={getErrorMessage(sending.error)} />}
      <Button
        icon="qr-code-outline"
        label="Show the code"
        disabled={!isOnline}
        loading={sending.isPending}
        onPress={() => sending.mutate({ channel: 'link' })}
      />
    </View>
  )
}
