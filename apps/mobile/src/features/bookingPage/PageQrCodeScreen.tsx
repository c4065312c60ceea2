import { useRef } from 'react'
import { View } from 'react-native'
import type Svg from 'react-native-svg'

import { useAdapters } from '@/adapters'
import { useBusiness } from '@/api/business'
import { getErrorMessage } from '@/api/errorMessages'
import { Button, Card, QrCode, ScreenLayout, Text, useToast } from '@/components'

import { usePageLink } from './usePageLink'

const MAX_LARGE_NAME_LENGTH = 36

export function PageQrCodeScreen() {
  const { name, slug, page_url } = useBusiness()
  const { displayUrl } = usePageLink()
  const { sharing } = useAdapters()
  const showToast = useToast()
  const svgRef = useRef<Svg>(null)

  function sharePng(base64: string) {
    const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
    sharing
      .shareFile({ fileName: `${slug}-qr-code.png`, mimeType: 'image/png', content })
      .catch((error: unknown) => showToast({ tone: 'danger', message: getErrorMessage(error) }))
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="QR code"
      footer={
        <Button
          icon="share-outline"
          label="Share as an image"
          onPress={() => svgRef.current?.toDataURL(sharePng)}
        />
      }
    >
      <View className="grow justify-center gap-4">
        <Card className="items-center gap-1 py-7">
          <Text variant="overline" color="primary">
            Scan to book
          </Text>
          <Text
            role="heading"
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title3' : 'title1'}
            className="text-center"
          >
            {name}
          </Text>
          <QrCode
            svgRef={svgRef}
            value={page_url}
            label="QR code of your booking page"
            size={280}
          />
          <Text variant="small" color="textSecondary" className="text-center">
            {displayUrl}
          </Text>
        </Card>
        <Text variant="small" color="textSecondary" className="text-center">
          Show it to a client, or print it on a card or your mirror.
        </Text>
      </View>
    </ScreenLayout>
  )
}
