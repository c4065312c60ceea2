import { router } from 'expo-router'
import { View } from 'react-native'

import type { ImportReport } from '@/api/generated'
import { Button, EmptyState, ScreenLayout, ScreenList, SectionHeader } from '@/components'
import { describeClientCount } from '@/features/clients/clientText'

import { ImportFigures, ReportedRowItem } from './ImportSummary'

type Props = { report: ImportReport }

export function ResultStep({ report }: Props) {
  const rows = [
    ...report.warnings.map((row) => ({ row, isSkipped: false })),
    ...report.skipped_rows.map((row) => ({ row, isSkipped: true })),
  ]

  return (
    <ScreenLayout
      body="fixed"
      navigation="close"
      navigationTitle="Import clients"
      footer={<Button label="See my clients" onPress={() => router.dismissTo('/clients')} />}
    >
      <ScreenList
        grouped
        data={rows}
        keyExtractor={(_item, index) => String(index)}
        renderItem={({ item }) => <ReportedRowItem {...item} />}
        ListHeaderComponent={
          <View className="mb-3 gap-3">
            <EmptyState
              motif="done"
              title={`${describeClientCount(report.imported_count)} added`}
              compact={rows.length > 0}
            />
            <ImportFigures report={report} importedLabel="Added" skippedLabel="Skipped" />
            {rows.length > 0 && <SectionHeader title="Rows to look at" />}
          </View>
        }
      />
    </ScreenLayout>
  )
}
