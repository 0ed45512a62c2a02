import type { Language } from '@adey/core';
import { ignoreApiError } from '../api/apiError';
import { restoreLanguage, setLanguage } from '../i18n';
import { createJsonStorage } from '../storage/jsonStorage';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import { updateAccount, useSessionStore } from './sessionStore';

/** A choice made before sign-in or while offline, which the account does not have yet. */
const unsavedLanguageStorage = createJsonStorage<Language>('unsavedLanguage');

/** Saves an unsaved choice to the account. Without one, applies the account's language. */
const syncLanguage = coalesceCalls(async () => {
  const unsavedLanguage = await unsavedLanguageStorage.read();
  const { user } = useSessionStore.getState();
  if (!user) return;

  if (unsavedLanguage === null) {
    await setLanguage(user.language);
  } else if (unsavedLanguage === user.language) {
    await unsavedLanguageStorage.remove();
  } else {
    // After a failure the choice stays in storage, and the next resync retries it.
    await updateAccount({ language: unsavedLanguage }).catch(ignoreApiError);
  }
});

export async function chooseLanguage(language: Language): Promise<void> {
  await unsavedLanguageStorage.write(language);
  await setLanguage(language);
  await syncLanguage();
}

/** Keeps the app and the account, which decides the language of SMS and mail, in one language. */
export function startLanguageSync(): Unsubscribe {
  void restoreLanguage().then(syncLanguage);
  return combineSubscriptions(
    onResync(syncLanguage),
    useSessionStore.subscribe((session, previous) => {
      if (session.user?.language !== previous.user?.language) void syncLanguage();
    }),
  );
}
