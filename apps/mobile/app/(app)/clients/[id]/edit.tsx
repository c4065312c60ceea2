export { EditClientScreen as default } from '@/features/clients/editor/EditClientScreen'
