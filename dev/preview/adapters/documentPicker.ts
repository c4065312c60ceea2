import type { DocumentPicker } from '@/adapters/documentPicker'

export const documentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      input.type = 'file'
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files?.[0]
        resolve(
          file
            ? {
                uri: URL.createObjectURL(file),
                name: file.name,
                sizeBytes: file.size,
                formPart: file,
              }
            : null,
        )
      }
      input.click()
    }),
}
