export const AXIS_WIDTH = 46
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour)

const HOUR_HEIGHT = 60
const BLOCK_GAP = 2

export function getOffset(minuteOfDay: number): number {
  return (minuteOfDay * HOUR_HEIGHT) / 60
}

export function getBlockStyle(startMin: number, endMin: number) {
  return {
    position: 'absolute',
    left: 0,
    right: 0,
    top: getOffset(startMin) + BLOCK_GAP / 2,
    height: Math.max(0, getOffset(endMin - startMin) - BLOCK_GAP),
  } as const
}
