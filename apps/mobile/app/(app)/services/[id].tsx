export { EditServiceScreen as default } from '@/features/services/EditServiceScreen'
