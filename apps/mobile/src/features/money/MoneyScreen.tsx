import { router } from 'expo-router'

import { IconButton, ScreenLayout, SegmentedControl } from '@/components'
import { DocumentList } from '@/features/documents/list/DocumentList'
import { openNewDocument } from '@/features/documents/openNewDocument'

const SECTIONS = [
  { value: 'invoices', label: 'Invoices' },
  { value: 'quotes', label: 'Quotes' },
] as const

type Props = { params: { section?: string; filter?: string } }

export function MoneyScreen({ params }: Props) {
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'invoices'
  const documentType = section === 'quotes' ? 'quote' : 'invoice'

  return (
    <ScreenLayout
      title="Money"
      body="fixed"
      actions={
        <IconButton
          variant="accent"
          icon="add"
          label={`New ${documentType}`}
          onPress={() => openNewDocument(documentType)}
        />
      }
      headerContent={
        <SegmentedControl
          variant="inverse"
          options={SECTIONS}
          value={section}
          onChange={(value) => router.setParams({ section: value, filter: 'all' })}
        />
      }
    >
      <DocumentList
        key={documentType}
        type={documentType}
        filterName={params.filter}
        onChangeFilter={(filter) => router.setParams({ filter })}
      />
    </ScreenLayout>
  )
}
