export { PageQrCodeScreen as default } from '@/features/bookingPage/PageQrCodeScreen'
