import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { BottomSheet } from './BottomSheet'
import type { Option, OptionValue } from './Option'
import { RadioRow } from './RadioGroup'
import { SearchField } from './SearchField'
import { Text } from './Text'

const MAX_OPTIONS_WITHOUT_SEARCH = 10

type Props<Value extends OptionValue> = {
  visible: boolean
  onClose: () => void
  title: string
  options: readonly Option<Value>[]
  value?: Value | null
  onChange: (value: Value) => void
  footer?: ReactNode
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase()
}

export function SelectSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH

  function renderOption(option: Option<Value>) {
    return (
      <RadioRow
        option={option}
        selected={option.value === value}
        onPress={() => {
          sheet.onClose()
          onChange(option.value)
        }}
      />
    )
  }

  return (
    <BottomSheet
      {...sheet}
      body={isSearchable ? 'fixed' : 'scroll'}
      message={options.length === 0 ? 'Nothing to choose from yet.' : undefined}
    >
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View role="radiogroup">
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      )}
    </BottomSheet>
  )
}

type SearchableOptionsProps<Value extends OptionValue> = {
  options: readonly Option<Value>[]
  renderOption: (option: Option<Value>) => ReactElement
}

function SearchableOptions<Value extends OptionValue>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const [searchText, setSearchText] = useState('')
  const searchTerm = normalizeText(searchText.trim())
  const matchingOptions = searchTerm
    ? options.filter(({ label, subtitle = '' }) =>
        normalizeText(`${label} ${subtitle}`).includes(searchTerm),
      )
    : options

  return (
    <>
      <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" className="py-8 text-center">
            Nothing matches “{searchText.trim()}”.
          </Text>
        }
      />
    </>
  )
}
