export { BridalSettingsScreen as default } from '@/features/party/BridalSettingsScreen'
