/** Starts a download. Resolves to a function that releases the page's own copy of the file. */
export async function saveCsvFile(fileName: string, text: string): Promise<() => void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  return () => URL.revokeObjectURL(link.href);
}
