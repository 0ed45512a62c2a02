/** Most desktop browsers have no share sheet, so the text goes to the clipboard there. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    const isDismissal = error.name === 'AbortError';
    if (!isDismissal) throw error;
  });
  return 'shared';
}
