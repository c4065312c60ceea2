export { BusinessStepScreen as default } from '@/features/setup/BusinessStepScreen'
