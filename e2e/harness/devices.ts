export type Device = {
  viewport: { width: number; height: number }
  fontScale: number
}

// In capture order. `large-text` is last, because scaling a page's text is irreversible.
export const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, fontScale: 1 },
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  large: { viewport: { width: 430, height: 932 }, fontScale: 1 },
  desktop: { viewport: { width: 1280, height: 800 }, fontScale: 1 },
  'large-text': { viewport: { width: 360, height: 640 }, fontScale: 1.35 },
} satisfies Record<string, Device>

export type DeviceName = keyof typeof DEVICES

/** The devices that SCREENSHOT_DEVICES lists with commas, in capture order. */
export function listSelectedDeviceNames(): DeviceName[] {
  const allNames = Object.keys(DEVICES) as DeviceName[]
  const selectedNames = (process.env.SCREENSHOT_DEVICES ?? 'phone').split(',')
  if (selectedNames.includes('all')) return allNames
  const unknownName = selectedNames.find((name) => !(name in DEVICES))
  if (unknownName !== undefined) {
    throw new Error(`Unknown device "${unknownName}". Devices: ${allNames.join(', ')}`)
  }
  return allNames.filter((name) => selectedNames.includes(name))
}
