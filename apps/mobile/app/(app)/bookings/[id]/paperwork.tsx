export { SendPaperworkScreen as default } from '@/features/paperwork/send/SendPaperworkScreen'
