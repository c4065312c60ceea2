import { useState } from 'react'
import { View } from 'react-native'

import type { PickedDocument } from '@/adapters/documentPicker'
import { useImportClients, usePreviewImport, type ImportField } from '@/api/clientImport'
import type { ImportReport } from '@/api/generated'
import {
  Alert,
  Button,
  ListCard,
  ListItem,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '@/components'
import { describeClientCount } from '@/features/clients/clientText'
import { useIsOnline } from '@/offline/useIsOnline'

import { ColumnMapping } from './ColumnMapping'
import { ImportFigures, PlanLimitBanner, SampleClients, SkippedRowsPreview } from './ImportSummary'
import { describeImportError } from './importText'

const NAME_FIELDS: ImportField[] = ['name', 'first_name', 'last_name', 'company']

type Props = {
  file: PickedDocument
  initialReport: ImportReport
  onChangeFile: () => void
  onImported: (report: ImportReport) => void
}

export function PreviewStep({ file, initialReport, onChangeFile, onImported }: Props) {
  const [report, setReport] = useState(initialReport)
  const [mapping, setMapping] = useState(initialReport.columns.map(({ field }) => field))
  const preview = usePreviewImport()
  const importClients = useImportClients()
  const isOnline = useIsOnline()
  const hasNameColumn = mapping.some((field) => NAME_FIELDS.includes(field))
  useUnsavedChangesGuard(!preview.isIdle)

  function previewMapping(nextMapping: ImportField[]) {
    setMapping(nextMapping)
    preview.mutate({ file, mapping: nextMapping }, { onSuccess: setReport })
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Import clients"
      footer={
        <View className="gap-2">
          {preview.error && (
            <Alert
              message={describeImportError(preview.error)}
              action={{ label: 'Try again', onPress: () => previewMapping(mapping) }}
            />
          )}
          {importClients.error && <Alert message={describeImportError(importClients.error)} />}
          {!hasNameColumn && <Alert tone="warning" message="Choose the column that holds names." />}
          {!isOnline && <Alert tone="warning" message="Importing needs a connection." />}
          <Button
            label={
              report.imported_count > 0
                ? `Import ${describeClientCount(report.imported_count)}`
                : 'Nobody to import'
            }
            loading={preview.isPending || importClients.isPending}
            disabled={!isOnline || preview.isError || report.imported_count === 0}
            onPress={() => importClients.mutate({ file, mapping }, { onSuccess: onImported })}
          />
        </View>
      }
    >
      <ListCard>
        <ListItem
          icon="document-text-outline"
          title={file.name}
          actions={
            <Button
              size="small"
              variant="tonal"
              label="Change"
              accessibilityLabel="Change file"
              disabled={importClients.isPending}
              onPress={onChangeFile}
            />
          }
        />
      </ListCard>
      <ImportFigures report={report} importedLabel="To import" skippedLabel="To skip" />
      <PlanLimitBanner report={report} />
      <SampleClients report={report} />
      <ColumnMapping columns={report.columns} mapping={mapping} onChange={previewMapping} />
      {hasNameColumn && <SkippedRowsPreview report={report} />}
    </ScreenLayout>
  )
}
