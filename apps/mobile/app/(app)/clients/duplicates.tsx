export { DuplicatesScreen as default } from '@/features/clients/merge/DuplicatesScreen'
