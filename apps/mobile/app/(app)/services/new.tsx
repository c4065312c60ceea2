export { NewServiceScreen as default } from '@/features/services/NewServiceScreen'
