import type { Regions } from '@/api/generated'
import type { BusinessFormValues } from '@/features/businessProfile/businessForm'
import { colors } from '@/theme'

type DeviceRegion = { countryCode: string | null; timeZone: string | null }

/** A device setting that the server does not list is left empty, for the artist to choose. */
export function buildSetupDefaults(regions: Regions, device: DeviceRegion): BusinessFormValues {
  const country = regions.countries.find(({ code }) => code === device.countryCode)
  return {
    name: '',
    artist_name: '',
    slug: '',
    tagline: '',
    brand_color: colors.primary,
    logo_media_id: null,
    work_types: [],
    contact_email: '',
    phone: '',
    address: '',
    country: country?.code ?? '',
    currency: country?.currency ?? '',
    timezone: regions.timezones.find((name) => name === device.timeZone) ?? '',
    tax_percent: null,
  }
}
