export { WorkStepScreen as default } from '@/features/setup/WorkStepScreen'
