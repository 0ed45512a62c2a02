/** The API path of a stored photo. Fetching it needs the bearer token. */
export function getPhotoUrl(photoId: string): string;
export function getPhotoUrl(photoId: string | null): string | null;
export function getPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}
