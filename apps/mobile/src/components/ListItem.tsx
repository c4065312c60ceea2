import type { ReactNode } from 'react'
import { Pressable, View, type TextProps } from 'react-native'

import type { ColorName } from '@/theme'

import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text, useTextScale } from './Text'

// Text that would be narrower than this, at a text scale of 1, moves `trailing` to its own line.
const MIN_TEXT_WIDTH = 104
const EMAIL_ADDRESS_PATTERN = /^\S+@\S+$/

/** An email address has no space to wrap at, so it is shortened instead. */
function getLineProps(text: string, maxLineCount: number): TextProps {
  return EMAIL_ADDRESS_PATTERN.test(text)
    ? { numberOfLines: 1, ellipsizeMode: 'middle' }
    : { numberOfLines: maxLineCount }
}

type Props = {
  title: string
  subtitle?: string | null
  titleColor?: ColorName
  icon?: IconName
  leading?: ReactNode
  /** Static content at the end of the row, inside its touch target. */
  trailing?: ReactNode
  value?: string
  /** Controls at the end of the row, outside its touch target. */
  actions?: ReactNode
  /** Content under the subtitle. */
  children?: ReactNode
  onPress?: () => void
  showChevron?: boolean
  dense?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  testID?: string
}

export function ListItem({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  value,
  actions,
  children,
  onPress,
  showChevron = Boolean(onPress) && !actions,
  dense = false,
  disabled = false,
  accessibilityLabel,
  testID,
}: Props) {
  const rowClassName = `flex-1 flex-row items-center gap-3 ${dense ? 'min-h-12 py-1.5' : 'min-h-[60px] py-2.5'} ${disabled ? 'opacity-40' : ''}`
  const textScale = useTextScale()
  const isTitleOnly = dense && !subtitle
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View
          className="shrink grow"
          style={{ flexBasis: isTitleOnly ? 'auto' : MIN_TEXT_WIDTH * textScale }}
        >
          <Text
            weight={dense ? 'medium' : 'semibold'}
            color={titleColor}
            {...getLineProps(title, Math.ceil(2 * textScale))}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              color="textSecondary"
              {...getLineProps(subtitle, Math.ceil(3 * textScale))}
            >
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {value ? (
        <Text variant="bodyStrong" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {showChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  )

  return (
    <View testID={testID} className="flex-row items-center gap-1">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={onPress}
          className={`${rowClassName} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={rowClassName}>{content}</View>
      )}
      {actions}
    </View>
  )
}
