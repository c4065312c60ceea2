export { CheckMailScreen as default } from '@/features/auth/CheckMailScreen'
