export { BusinessProfileScreen as default } from '@/features/businessProfile/BusinessProfileScreen'
