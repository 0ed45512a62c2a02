import type { KeyboardEvent } from 'react';

/** react-native-web handles the space key for buttons, but not for other controls. */
export const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || !event.currentTarget.hasAttribute('aria-checked')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
