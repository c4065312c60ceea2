export const PROFILE_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'skin', label: 'Skin & Preferences' },
  { value: 'history', label: 'History' },
  { value: 'photos', label: 'Photos' },
  { value: 'documents', label: 'Documents' },
  { value: 'notes', label: 'Private Notes' },
] as const

export type ProfileTab = (typeof PROFILE_TABS)[number]['value']

export function parseProfileTab(value: string | undefined): ProfileTab {
  return PROFILE_TABS.find((tab) => tab.value === value)?.value ?? 'overview'
}
