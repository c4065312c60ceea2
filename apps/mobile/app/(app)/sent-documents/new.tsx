export { SendTemplateScreen as default } from '@/features/paperwork/send/SendTemplateScreen'
