export { ExportScreen as default } from '@/features/account/ExportScreen'
