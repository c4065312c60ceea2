export { RateCardListScreen as default } from '@/features/rateCards/RateCardListScreen'
