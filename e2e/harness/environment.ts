// globalSetup.ts sets these variables, and Playwright passes them to its worker processes.

function readVariable(name: string): string {
  const value = process.env[name]
  if (!value) throw new Error(`${name} is not set: the global setup has not run`)
  return value
}

export function getApiUrl(): string {
  return readVariable('E2E_API_URL')
}

export function getPreviewUrl(): string {
  return readVariable('E2E_PREVIEW_URL')
}
