import { WEB_BASE_PATH } from '../settings';
import './webPage.css';

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Keeps the next user of this browser tab from landing on the previous user's page. */
export function resetPagePath(): void {
  window.history.replaceState(null, '', `/${WEB_BASE_PATH}/`);
}
