import { View } from 'react-native'

import { usePortfolioQuery } from '@/api/portfolio'
import { Chip, FormTextField, useFormField } from '@/components'

const COMMON_CATEGORIES = ['Bridal', 'Evening', 'Editorial', 'Special effects']
const MAX_SUGGESTION_COUNT = 8

/** Free text, with the categories in use as shortcuts so that one is not spelled two ways. */
export function CategoryField() {
  const { value, setValue } = useFormField<string>('category')
  const usedCategories = (usePortfolioQuery().data ?? []).map((item) => item.category)
  const suggestions = [...new Set([...usedCategories, ...COMMON_CATEGORIES])]
    .filter(Boolean)
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <View className="gap-2">
      <FormTextField name="category" label="Category" placeholder="Visitors can filter by it" />
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map((category) => (
          <Chip
            key={category}
            label={category}
            selected={category === value}
            onPress={() => setValue(category === value ? '' : category)}
          />
        ))}
      </View>
    </View>
  )
}
