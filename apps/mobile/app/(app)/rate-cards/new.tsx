export { RateCardForm as default } from '@/features/rateCards/RateCardForm'
