import { View } from 'react-native'

import { useAdapters } from '@/adapters'
import type { PickedDocument } from '@/adapters/documentPicker'
import { usePreviewImport } from '@/api/clientImport'
import type { ImportReport } from '@/api/generated'
import { Alert, Button, EmptyState, ListCard, ListItem, ScreenLayout, useToast } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { describeImportError } from './importText'

type Props = { onPreview: (file: PickedDocument, report: ImportReport) => void }

export function ChooseFileStep({ onPreview }: Props) {
  const { documentPicker } = useAdapters()
  const preview = usePreviewImport()
  const isOnline = useIsOnline()
  const showToast = useToast()

  async function chooseFile() {
    try {
      const file = await documentPicker.pickDocument()
      if (file) preview.mutate({ file }, { onSuccess: (report) => onPreview(file, report) })
    } catch {
      showToast({ message: 'That file couldn’t be opened. Try another copy.', tone: 'danger' })
    }
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Import clients"
      footer={
        <View className="gap-2">
          {preview.error && <Alert message={describeImportError(preview.error)} />}
          {!isOnline && <Alert tone="warning" message="Importing needs a connection." />}
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            loading={preview.isPending}
            disabled={!isOnline}
            onPress={() => void chooseFile()}
          />
        </View>
      }
    >
      <EmptyState
        motif="clients"
        title="Bring your clients"
        message="You check everything first, and nobody gets an email."
      />
      <ListCard>
        <ListItem
          icon="grid-outline"
          title="A spreadsheet"
          subtitle="CSV or Excel (.xlsx), with any column names"
        />
        <ListItem
          icon="swap-horizontal-outline"
          title="Another booking app"
          subtitle="Export your client list there as CSV or Excel"
        />
        <ListItem
          icon="people-outline"
          title="Your phone’s contacts"
          subtitle="Export them from Contacts as a vCard (.vcf)"
        />
      </ListCard>
    </ScreenLayout>
  )
}
