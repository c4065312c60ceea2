import { router, type Href } from 'expo-router'
import type { ReactNode } from 'react'

import { ListItem, type IconName } from '@/components'

type Props = {
  icon: IconName
  title: string
  subtitle: string
  href: Href
  trailing?: ReactNode
}

export function StudioRow({ href, ...row }: Props) {
  return <ListItem {...row} onPress={() => router.push(href)} />
}
