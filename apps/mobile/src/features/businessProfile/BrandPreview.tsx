import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { Text } from '@/components'
import { MediaImage } from '@/features/photos/MediaImage'

import { BusinessAvatar } from './BusinessAvatar'
import type { BusinessFormValues } from './businessForm'

// Above this WCAG relative luminance, dark text has more contrast than white.
const LIGHT_LUMINANCE = 0.21

function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
}

/** The top of the booking page, as the form's values would draw it. */
export function BrandPreview() {
  const { name, tagline, brand_color, logo_media_id } =
    useFormikContext<BusinessFormValues>().values
  const textColor = getLuminance(brand_color) > LIGHT_LUMINANCE ? 'text' : 'onPrimary'

  return (
    <View
      className="items-center gap-1 rounded-xl px-5 py-6"
      style={{ backgroundColor: brand_color }}
    >
      {logo_media_id ? (
        <View className="h-14 w-14 overflow-hidden rounded-full bg-surface">
          <MediaImage mediaId={logo_media_id} contentFit="contain" label="Logo preview" />
        </View>
      ) : (
        <BusinessAvatar name={name} size={47} />
      )}
      <Text variant="title1" color={textColor} numberOfLines={2} className="mt-2 text-center">
        {name}
      </Text>
      {tagline ? (
        <Text variant="small" color={textColor} numberOfLines={2} className="text-center">
          {tagline}
        </Text>
      ) : null}
    </View>
  )
}
