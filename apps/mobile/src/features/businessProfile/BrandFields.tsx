import { FormTextField } from '@/components'
import { LogoField } from '@/features/photos/LogoField'

import { BrandColorField } from './BrandColorField'
import { BrandPreview } from './BrandPreview'

export function BrandFields() {
  return (
    <>
      <BrandPreview />
      <BrandColorField />
      <LogoField name="logo_media_id" />
      <FormTextField
        name="tagline"
        label="Tagline"
        placeholder="What you do, and where"
        maxLength={200}
      />
    </>
  )
}
