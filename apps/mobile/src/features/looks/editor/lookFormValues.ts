import { z } from 'zod'

import type { FaceColors, Look, LookProduct } from '@/api/generated'
import { createId } from '@/offline/ids'

import { splitList } from '../lookText'

export const lineSchema = z.string().max(200, 'Use 200 characters or fewer')
export const notesSchema = z.string().max(20_000, 'Use 20,000 characters or fewer')

export function createListSchema(maxCount: number) {
  return z
    .string()
    .refine((text) => splitList(text).length <= maxCount, `List ${maxCount} or fewer`)
    .refine(
      (text) => splitList(text).every((entry) => lineSchema.safeParse(entry).success),
      'Separate the entries with commas',
    )
}

export const lookFormSchema = z.object({
  title: lineSchema,
  notes: notesSchema,
  character: lineSchema,
  look_number: lineSchema,
  story_day: lineSchema,
  scenes: createListSchema(200),
  continuity_notes: notesSchema,
})

export type LookFormValues = z.input<typeof lookFormSchema> & {
  face_colors: FaceColors
  products: LookProduct[]
}

export function toFormValues(look: Look): LookFormValues {
  const { title, notes, character, look_number, story_day, continuity_notes } = look
  const texts = { title, notes, character, look_number, story_day, continuity_notes }
  return {
    ...texts,
    scenes: look.scenes.join(', '),
    face_colors: look.face_colors,
    products: look.products,
  }
}

/** The values of a new look that repeats `source`. */
export function copyFormValues(source: Look): LookFormValues {
  const products = source.products.map((product) => ({ ...product, id: createId() }))
  return { ...toFormValues(source), products }
}

export function toLookBody(values: LookFormValues) {
  return {
    ...values,
    title: values.title.trim(),
    character: values.character.trim(),
    look_number: values.look_number.trim(),
    story_day: values.story_day.trim(),
    scenes: splitList(values.scenes),
  }
}

export type LookBody = ReturnType<typeof toLookBody>
