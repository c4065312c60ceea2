import { useDeferredValue, useState } from 'react'

import type { SearchResult } from '@/api/generated'
import {
  Alert,
  EmptyState,
  ListCard,
  ListItem,
  ListSkeleton,
  ScreenLayout,
  SearchField,
  SectionHeader,
} from '@/components'

import { MAX_RESULTS_PER_TYPE } from './cacheSearch'
import { ResultRow } from './ResultRow'
import { RESULT_TYPES } from './resultTypes'
import { useSearchResults } from './useSearchResults'

export function SearchScreen() {
  const [searchText, setSearchText] = useState('')
  const query = useDeferredValue(searchText.trim())
  const { results, isCacheOnly } = useSearchResults(query)

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Search"
      headerContent={
        <SearchField
          autoFocus
          variant="inverse"
          placeholder="Search everything"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {isCacheOnly && (
        <Alert
          tone="info"
          icon="phone-portrait-outline"
          message="Searching only what’s saved on this phone."
        />
      )}
      {query === '' ? <SearchHints /> : <Results query={query} results={results} />}
    </ScreenLayout>
  )
}

function SearchHints() {
  return (
    <>
      <SectionHeader title="What you can find" />
      <ListCard>
        {Object.values(RESULT_TYPES).map(({ title, icon, hint }) => (
          <ListItem key={title} icon={icon} title={title} subtitle={hint} />
        ))}
      </ListCard>
    </>
  )
}

function Results({ query, results }: { query: string; results: SearchResult[] | undefined }) {
  if (results === undefined) return <ListSkeleton />
  if (results.length === 0) {
    return (
      <EmptyState
        compact
        motif="search"
        title={`Nothing matches “${query}”`}
        message="Check the spelling, or try fewer words."
      />
    )
  }
  return Object.entries(RESULT_TYPES).map(([type, { title }]) => (
    <ResultGroup key={type} title={title} results={results.filter((item) => item.type === type)} />
  ))
}

function ResultGroup({ title, results }: { title: string; results: SearchResult[] }) {
  if (results.length === 0) return null
  const isTruncated = results.length >= MAX_RESULTS_PER_TYPE

  return (
    <>
      <SectionHeader
        title={title}
        detail={isTruncated ? `First ${MAX_RESULTS_PER_TYPE} shown` : undefined}
      />
      <ListCard>
        {results.slice(0, MAX_RESULTS_PER_TYPE).map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </ListCard>
    </>
  )
}
