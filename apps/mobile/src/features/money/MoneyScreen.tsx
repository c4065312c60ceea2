import { router } from 'expo-router'

import { IconButton, ScreenLayout, SegmentedControl } from '@/components'
import { DocumentList } from '@/features/documents/list/DocumentList'
import { openNewDocument } from '@/features/documents/openNewDocument'
import { EarningsList } from '@/features/payments/earnings/EarningsList'

const SECTIONS = [
  { value: 'payments', label: 'Payments' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'quotes', label: 'Quotes' },
] as const

type Props = { params: { section?: string; filter?: string } }

export function MoneyScreen({ params }: Props) {
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'payments'
  const documentType = section === 'quotes' ? 'quote' : 'invoice'
  const changeFilter = (filter: string) => router.setParams({ filter })

  return (
    <ScreenLayout
      title="Money"
      body="fixed"
      overlap={section === 'payments'}
      actions={
        <>
          {section === 'payments' && (
            <IconButton
              variant="inverse"
              icon="share-outline"
              label="Export earnings"
              onPress={() => router.push('/earnings-report')}
            />
          )}
          <IconButton
            variant="accent"
            icon="add"
            label={`New ${documentType}`}
            onPress={() => openNewDocument(documentType)}
          />
        </>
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
      {section === 'payments' ? (
        <EarningsList filterName={params.filter} onChangeFilter={changeFilter} />
      ) : (
        <DocumentList
          key={documentType}
          type={documentType}
          filterName={params.filter}
          onChangeFilter={changeFilter}
        />
      )}
    </ScreenLayout>
  )
}
