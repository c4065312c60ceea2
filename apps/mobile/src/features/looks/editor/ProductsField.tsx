import { useFormikContext } from 'formik'

import type { Booking, LookProduct } from '@/api/generated'
import { buildProduct } from '@/api/looks'
import { IconButton, ListCard, ListItem, useSheetState } from '@/components'

import { applyProductColors, FACE_AREAS, groupByArea } from '../faceAreas'
import { describeProduct, joinDetails } from '../lookText'
import type { Person } from '../people'
import { ProductSwatch } from '../ProductSwatch'
import type { LookFormValues } from './lookFormValues'
import { ProductSheet } from './ProductSheet'

const MAX_PRODUCT_COUNT = 200

type Props = { booking: Booking; person: Person }

export function ProductsField({ booking, person }: Props) {
  const { values, setValues } = useFormikContext<LookFormValues>()
  const sheet = useSheetState<LookProduct>()
  const { products } = values

  function setProducts(newProducts: LookProduct[]) {
    const face_colors = applyProductColors(values.face_colors, products, newProducts)
    void setValues({ ...values, products: newProducts, face_colors })
  }

  function saveProduct(saved: LookProduct) {
    const index = products.findIndex(({ id }) => id === saved.id)
    setProducts(
      index === -1
        ? [...products, saved]
        : products.map((product, at) => (at === index ? saved : product)),
    )
    sheet.close()
  }

  function addProduct() {
    const sort = Math.max(-1, ...products.map((product) => product.sort)) + 1
    sheet.open(buildProduct({ area: products.at(-1)?.area ?? 'skin', sort }))
  }

  return (
    <>
      <ListCard>
        {groupByArea(products)
          .flatMap((group) => group.products)
          .map((product) => (
            <ListItem
              key={product.id}
              dense
              leading={<ProductSwatch color={product.color} size={28} />}
              title={describeProduct(product)}
              subtitle={joinDetails([FACE_AREAS[product.area].label, product.shade])}
              onPress={() => sheet.open(product)}
              actions={
                <IconButton
                  icon="close"
                  label={`Remove ${product.name}`}
                  onPress={() => setProducts(products.filter(({ id }) => id !== product.id))}
                />
              }
            />
          ))}
        {products.length < MAX_PRODUCT_COUNT && (
          <ListItem
            icon="add"
            title="Add a product"
            titleColor="primary"
            showChevron={false}
            onPress={addProduct}
          />
        )}
      </ListCard>
      {sheet.subject && (
        <ProductSheet
          key={sheet.key}
          visible={sheet.visible}
          booking={booking}
          person={person}
          product={sheet.subject}
          onSave={saveProduct}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
