export type PickedDocument = {
  uri: string
  name: string
  sizeBytes: number
  /** The value that `FormData.append` takes for the file. */
  formPart: Blob
}

export type DocumentPicker = {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>
}
