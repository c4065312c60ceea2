import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { checkSlug } from '@/api/generated'

import { slugSchema } from './businessForm'

const DEBOUNCE_MS = 300

export type SlugStatus = 'unknown' | 'checking' | 'available' | 'taken'

/** `unknown` means that `slug` is malformed or that the server could not be asked. */
export function useSlugCheck(slug: string): SlugStatus {
  const [debouncedSlug, setDebouncedSlug] = useState(slug)
  const isWellFormed = slugSchema.safeParse(slug).success

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedSlug(slug), DEBOUNCE_MS)
    return () => clearTimeout(timeoutId)
  }, [slug])

  const { data, isError, isPaused } = useQuery({
    queryKey: ['slugAvailability', slug],
    queryFn: async () => (await checkSlug({ query: { slug } })).data,
    enabled: isWellFormed && slug === debouncedSlug,
    persister: undefined,
    gcTime: 0,
  })

  if (data) return data.available ? 'available' : 'taken'
  return isWellFormed && !isError && !isPaused ? 'checking' : 'unknown'
}
