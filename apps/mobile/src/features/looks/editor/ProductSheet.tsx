import { useFormik } from 'formik'
import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { z } from 'zod'

import type { Booking, LookProduct, UsedProduct } from '@/api/generated'
import { useClientLooksQuery, useUsedProductsQuery } from '@/api/looks'
import {
  ChipTabs,
  createValidator,
  Field,
  FormSheet,
  FormTextField,
  Icon,
  ListCard,
  ListItem,
} from '@/components'

import { AREA_NAMES, FACE_AREAS } from '../faceAreas'
import { describeProduct, splitList } from '../lookText'
import { filterByPerson, listClientIds, type Person } from '../people'
import { ProductSwatch } from '../ProductSwatch'
import { ProductWarnings } from '../ProductWarnings'
import { ColorPicker } from './ColorPicker'
import { createListSchema, lineSchema } from './lookFormValues'
import { suggestProducts } from './productSuggestions'

const AREA_OPTIONS = AREA_NAMES.map((area) => ({ value: area, label: FACE_AREAS[area].label }))

const productSchema = z.object({
  name: lineSchema.trim().min(1, 'Name this product'),
  brand: lineSchema,
  shade: lineSchema,
  tags: createListSchema(50),
})

function toFormValues({ area, name, brand, shade, color, tags }: UsedProduct) {
  return { area, name, brand, shade, color, tags: tags.join(', ') }
}

type Props = {
  visible: boolean
  booking: Booking
  person: Person
  product: LookProduct
  onSave: (product: LookProduct) => void
  onClose: () => void
}

export function ProductSheet({ visible, booking, person, product, onSave, onClose }: Props) {
  const looks = useClientLooksQuery(listClientIds(booking)).data ?? []
  const usedProducts = useUsedProductsQuery().data ?? []
  const [isSuggesting, setIsSuggesting] = useState(product.name === '')
  const formik = useFormik({
    initialValues: toFormValues(product),
    validate: createValidator(productSchema),
    onSubmit: () => onSave(buildEditedProduct()),
  })
  const { values, setFieldValue } = formik
  const ownProducts = filterByPerson(looks, booking, person).flatMap((look) => look.products)
  const suggestions = isSuggesting ? suggestProducts([...ownProducts, ...usedProducts], values) : []

  function buildEditedProduct(): LookProduct {
    const texts = {
      name: values.name.trim(),
      brand: values.brand.trim(),
      shade: values.shade.trim(),
    }
    return { ...product, ...values, ...texts, tags: splitList(values.tags) }
  }

  function applySuggestion(suggestion: UsedProduct) {
    Keyboard.dismiss()
    setIsSuggesting(false)
    void formik.setValues(toFormValues(suggestion))
  }

  return (
    <FormSheet
      title={product.name ? 'Edit product' : 'Add a product'}
      formik={formik}
      visible={visible}
      onClose={onClose}
    >
      <ChipTabs
        options={AREA_OPTIONS}
        value={values.area}
        onChange={(area) => void setFieldValue('area', area)}
      />
      <FormTextField
        name="name"
        label="Product"
        autoCorrect={false}
        onChangeText={() => setIsSuggesting(true)}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((suggestion, index) => (
            <ListItem
              key={index}
              dense
              leading={<ProductSwatch color={suggestion.color} />}
              title={describeProduct(suggestion)}
              subtitle={suggestion.shade}
              trailing={<Icon name="time-outline" size={18} color="textSecondary" />}
              showChevron={false}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ListCard>
      )}
      <ProductWarnings booking={booking} person={person} products={[buildEditedProduct()]} />
      <View className="flex-row gap-3">
        <FormTextField
          name="brand"
          label="Brand"
          autoCorrect={false}
          className="flex-1"
          onFocus={() => setIsSuggesting(false)}
        />
        <FormTextField
          name="shade"
          label="Shade"
          autoCorrect={false}
          className="flex-1"
          onFocus={() => setIsSuggesting(false)}
        />
      </View>
      <FormTextField
        name="tags"
        label="Contains"
        placeholder="Latex, fragrance"
        hint="Checked against allergies, like the product’s name."
        autoCapitalize="none"
      />
      <Field label="Colour">
        <ColorPicker
          key={values.area}
          initialPalette={FACE_AREAS[values.area].palette}
          value={values.color}
          onChange={(color) => void setFieldValue('color', color)}
        />
      </Field>
    </FormSheet>
  )
}
