export * from './AdaptersProvider'
export type * from './types'
