export { ClientLimitScreen as default } from '@/features/clients/ClientLimitScreen'
