export { BookingPageScreen as default } from '@/features/bookingPage/BookingPageScreen'
