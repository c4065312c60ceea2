import type { ComponentProps } from 'react'

import { Avatar } from '@/components'

/** Without a logo it shows the initials of the first two words, as the booking page does. */
export function BusinessAvatar({ name, ...avatar }: ComponentProps<typeof Avatar>) {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word))
  return <Avatar hasRing {...avatar} name={words.slice(0, 2).join(' ')} />
}
