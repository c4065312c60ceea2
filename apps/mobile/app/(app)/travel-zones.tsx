export { TravelZonesScreen as default } from '@/features/travel/TravelZonesScreen'
