export { CardPaymentsScreen as default } from '@/features/payments/account/CardPaymentsScreen'
