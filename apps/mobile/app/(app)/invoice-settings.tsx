export { InvoiceSettingsScreen as default } from '@/features/documents/settings/InvoiceSettingsScreen'
