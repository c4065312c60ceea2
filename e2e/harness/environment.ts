// globalSetup.ts sets these variables, and Playwright passes them to its worker processes.

function requireValue(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set: the global setup has not run`)
  return value
}

export function getApiUrl(): string {
  return requireValue('E2E_API_URL', process.env.E2E_API_URL)
}

export function getPreviewUrl(): string {
  return requireValue('E2E_PREVIEW_URL', process.env.E2E_PREVIEW_URL)
}
