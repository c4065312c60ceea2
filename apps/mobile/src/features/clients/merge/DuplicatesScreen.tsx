import { router } from 'expo-router'
import { View } from 'react-native'

import { useClientEdits } from '@/api/clients'
import {
  Button,
  Card,
  Divider,
  EmptyState,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
  ScreenList,
  Text,
} from '@/components'

import type { DuplicatePair } from '../clientMatching'
import { ClientRow } from '../ClientRow'
import { DUPLICATE_REASON_LABELS } from '../clientText'
import { getMergeHref, useDuplicatePairsQuery } from './duplicatePairs'

export function DuplicatesScreen() {
  const pairsQuery = useDuplicatePairsQuery()

  return (
    <ScreenLayout body="fixed" navigation="back" title="Possible duplicates">
      <QueryBoundary query={pairsQuery}>
        {(pairs) => (
          <ScreenList
            data={pairs}
            keyExtractor={(pair) => pair.duplicate.id}
            renderItem={({ item }) => <DuplicateCard pair={item} />}
            ListEmptyComponent={
              <EmptyState
                motif="done"
                title="All tidy"
                message="Nobody is in your list twice."
                action={{ label: 'Go back', onPress: navigateBack }}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function DuplicateCard({ pair }: { pair: DuplicatePair }) {
  const { client, duplicate, reason } = pair
  const { dismissDuplicate } = useClientEdits()

  return (
    <Card className="mb-3">
      <Text variant="overline" color="textSecondary">
        {DUPLICATE_REASON_LABELS[reason]}
      </Text>
      <ClientRow client={client} onPress={() => router.push(`/clients/${client.id}`)} />
      <Divider />
      <ClientRow client={duplicate} onPress={() => router.push(`/clients/${duplicate.id}`)} />
      <View className="mt-2 flex-row flex-wrap gap-3">
        <Button
          size="small"
          variant="outline"
          label="Not the same"
          className="grow"
          onPress={() => dismissDuplicate(duplicate)}
        />
        <Button
          size="small"
          variant="tonal"
          label="Merge"
          className="grow"
          onPress={() => router.push(getMergeHref(pair))}
        />
      </View>
    </Card>
  )
}
