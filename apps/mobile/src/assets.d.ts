declare module '*.jpg' {
  /** Metro resolves an imported image to its asset id. */
  const assetId: number
  export default assetId
}
