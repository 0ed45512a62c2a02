/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/[\s፡]+/)[0] ?? '';
}
