import { Pressable, View } from 'react-native'

import { colors, tones, type Tone } from '@/theme'

import { toneIcons } from './Alert'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const BANNER_CLASS_NAME = 'flex-row items-center gap-3 rounded-lg px-4 py-3'

type Props = { title: string; message?: string; tone?: Tone; icon?: IconName; onPress?: () => void }

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = toneIcons[tone],
  onPress,
}: Props) {
  const { foreground, background } = tones[tone]
  const style = { backgroundColor: colors[background] }
  const content = (
    <>
      <Icon name={icon} size={22} color={foreground} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  )

  if (!onPress) {
    return (
      <View accessible aria-live="polite" className={BANNER_CLASS_NAME} style={style}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={onPress}
      className={`${BANNER_CLASS_NAME} active:opacity-70`}
      style={style}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Pressable>
  )
}
