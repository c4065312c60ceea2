export function formatEditCount(editCount: number): string {
  return editCount === 1 ? '1 edit' : `${editCount} edits`
}
