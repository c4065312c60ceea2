export { BrandStepScreen as default } from '@/features/setup/BrandStepScreen'
