export { ClientListScreen as default } from '@/features/clients/list/ClientListScreen'
