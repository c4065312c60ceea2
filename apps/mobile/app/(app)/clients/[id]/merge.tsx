export { MergeClientsScreen as default } from '@/features/clients/merge/MergeClientsScreen'
