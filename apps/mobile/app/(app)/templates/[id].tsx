export { EditTemplateScreen as default } from '@/features/templates/editor/EditTemplateScreen'
