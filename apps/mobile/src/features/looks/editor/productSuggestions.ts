import type { UsedProduct } from '@/api/generated'
import { createTextMatcher, foldText } from '@/formatting/textMatching'

const MAX_SUGGESTION_COUNT = 4

/**
 * The distinct products that match the typed name or, before any typing, the area.
 * `usedProducts` are in order of preference.
 */
export function suggestProducts(
  usedProducts: UsedProduct[],
  { name, area }: Pick<UsedProduct, 'name' | 'area'>,
): UsedProduct[] {
  const isMatch = createTextMatcher(name)
  const productByText = new Map<string, UsedProduct>()
  for (const product of usedProducts) {
    const text = foldText(`${product.brand} ${product.name} ${product.shade}`)
    const isSuggested = name.trim() ? isMatch(text) : product.area === area
    if (isSuggested && !productByText.has(text)) productByText.set(text, product)
  }
  return [...productByText.values()].slice(0, MAX_SUGGESTION_COUNT)
}
