export { ServiceListScreen as default } from '@/features/services/ServiceListScreen'
