import type { UploadFile } from '../../../api/multipart';
import { recoverPendingPhoto } from '../../../device/photoPicker';
import { createUserStorage } from '../../../storage/userStorage';
import type { ApplicationValues, PhotoFieldName } from './applicationValues';

interface ApplicationDraft {
  values: ApplicationValues;
  /** The field whose photo picker was open when the draft was saved. */
  pendingPhotoField?: PhotoFieldName;
}

export const draftStorage = createUserStorage<ApplicationDraft>('applicationDraft');

/** A browser revokes a `blob:` URL when its page closes. */
function dropRevokedPhoto(photo: UploadFile | null): UploadFile | null {
  return photo?.uri.startsWith('blob:') ? null : photo;
}

/** The saved values, with the photo that was being taken if Android killed the app meanwhile. */
export async function restoreDraft(): Promise<ApplicationValues | null> {
  const draft = await draftStorage.read();
  if (!draft) return null;

  const values = {
    ...draft.values,
    portrait: dropRevokedPhoto(draft.values.portrait),
    licencePhoto: dropRevokedPhoto(draft.values.licencePhoto),
  };
  if (draft.pendingPhotoField) {
    const photo = await recoverPendingPhoto().catch(() => null);
    if (photo) values[draft.pendingPhotoField] = photo;
    // The picker returns its pending result only once.
    await draftStorage.write({ values });
  }
  return values;
}
