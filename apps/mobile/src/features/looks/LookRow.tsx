import type { Look } from '@/api/generated'
import { ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { FaceThumbnail } from './chart/FaceThumbnail'
import { openLook } from './lookNavigation'
import { describeContinuity, formatVisitDate, getLookName, joinDetails } from './lookText'

const SHADE_COUNT = 3

type Props = { look: Look; title?: string; onPress?: () => void }

export function LookRow({
  look,
  title = getLookName(look),
  onPress = () => openLook(look),
}: Props) {
  const format = useFormatters()
  const shades = look.products.flatMap(({ shade }) => shade || []).slice(0, SHADE_COUNT)

  return (
    <ListItem
      leading={<FaceThumbnail colors={look.face_colors} />}
      title={title}
      subtitle={joinDetails([
        formatVisitDate(look, format),
        describeContinuity(look) || shades.join(', '),
      ])}
      onPress={onPress}
    />
  )
}
