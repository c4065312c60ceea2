export type Device = {
  viewport: { width: number; height: number }
  fontScale: number
  isMobile: boolean
}

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1, isMobile: true },
  small: { viewport: { width: 360, height: 640 }, fontScale: 1, isMobile: true },
  large: { viewport: { width: 430, height: 932 }, fontScale: 1, isMobile: true },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 1.35, isMobile: true },
  desktop: { viewport: { width: 1280, height: 800 }, fontScale: 1, isMobile: false },
} satisfies Record<string, Device>

export type DeviceName = keyof typeof DEVICES
