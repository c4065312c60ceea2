import type { LookProduct } from '@/api/generated'
import { foldText } from '@/formatting/textMatching'

const MIN_WORD_LENGTH = 3
// A shorter word is too common inside other words: "red" in "powdered".
const MIN_SUBSTRING_LENGTH = 5
const FILLER_WORDS = new Set(
  `all allergic allergy allergies also and any anything are avoid bad based but can cause causes
  contain containing contains especially for from get gets had has have her him his known make makes
  may mild most none not only please possibly product products rash react reaction reactions reacts
  sensitive sensitivity severe she skin some that the their them they use very when with yes`.split(
    /\s+/,
  ),
)

type Product = Pick<LookProduct, 'name' | 'brand' | 'tags'>

function splitWords(foldedText: string): string[] {
  return foldedText.split(/[^\p{L}\p{N}]+/u).filter((word) => word.length >= MIN_WORD_LENGTH)
}

function removePlural(word: string): string {
  return word.length > MIN_WORD_LENGTH ? word.replace(/s$/, '') : word
}

/** "Use latex-free lash glue" names latex as an allergen, but not lash glue. */
function listAllergens(allergies: string): string[] {
  const words = allergies
    .split(/[.,;\n]/)
    .flatMap((clause) => splitWords(foldText(clause).replace(/[- ]free\b.*/, '')))
  return [...new Set(words)].filter((word) => !FILLER_WORDS.has(word))
}

/** "Latex-free glue" does not contain latex. */
function listProductWords({ name, brand, tags }: Product): string[] {
  return [name, brand, ...tags].flatMap((text) =>
    splitWords(foldText(text).replace(/\p{L}+[- ]free\b/gu, '')),
  )
}

/** The words of `allergies` that the product's name, brand or tags contain. */
export function findAllergens(product: Product, allergies: string): string[] {
  const productWords = listProductWords(product).map(removePlural)
  return listAllergens(allergies).filter((allergen) => {
    const stem = removePlural(allergen)
    return productWords.some((word) =>
      stem.length >= MIN_SUBSTRING_LENGTH ? word.includes(stem) : word === stem,
    )
  })
}
