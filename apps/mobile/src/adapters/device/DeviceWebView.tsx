import { WebView } from 'react-native-webview'

import type { WebViewProps } from '../types'

export function DeviceWebView({ source, title, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={source}
      accessibilityLabel={title}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      nestedScrollEnabled
    />
  )
}
