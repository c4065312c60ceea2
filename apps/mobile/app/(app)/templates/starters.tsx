export { StarterListScreen as default } from '@/features/templates/StarterListScreen'
