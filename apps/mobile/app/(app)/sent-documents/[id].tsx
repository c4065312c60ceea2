export { SentDocumentScreen as default } from '@/features/paperwork/detail/SentDocumentScreen'
