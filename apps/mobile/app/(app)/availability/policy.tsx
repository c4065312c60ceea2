export { PolicyEditorScreen as default } from '@/features/availability/PolicyEditorScreen'
