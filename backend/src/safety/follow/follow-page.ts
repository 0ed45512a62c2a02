import type { FollowState, Language } from '@adey/core';
import escapeHtml from 'escape-html';
import type { Settings } from '../../common/settings';
import { FOLLOW_TEXTS, getFollowLabels } from './follow-texts';

const LANGUAGE_SWITCHES: Record<Language, string> = {
  en: '<a class="pill" href="?lang=am" lang="am">አማርኛ</a>',
  am: '<a class="pill" href="?lang=en" lang="en">English</a>',
};

function renderCallLink(label: string, phone: string | null): string {
  return phone ? `<a href="tel:${escapeHtml(phone)}">${label}</a>` : '';
}

/** The page is readable without JavaScript. Its script adds the map and the live updates. */
export function renderFollowPage(
  state: FollowState | null,
  language: Language,
  settings: Settings,
): string {
  const texts = FOLLOW_TEXTS[language];
  const labels = getFollowLabels(state, language);
  const { police, desk } = settings.emergencyNumbers;
  const callLinks = renderCallLink(texts.callPolice, police) + renderCallLink(texts.callDesk, desk);

  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${texts.pageTitle}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/follow-assets/leaflet.css">
  <link rel="stylesheet" href="/follow-assets/follow.css">
  <script defer src="/follow-assets/leaflet.js"></script>
  <script defer src="/follow-assets/follow.js"></script>
</head>
<body data-status="${state?.status ?? 'expired'}">
  <header>
    <span class="pill brand">Adey <span lang="am">አደይ</span></span>
    ${LANGUAGE_SWITCHES[language]}
  </header>
  <section id="map" aria-label="${texts.map}" data-tile-url="${escapeHtml(settings.mapTileUrl ?? '')}" hidden></section>
  <main>
    <div class="row">
      <h1 id="title" aria-live="polite">${escapeHtml(labels.title)}</h1>
      <strong id="eta">${labels.eta}</strong>
    </div>
    <p id="detail">${labels.detail}</p>
    <p id="offline" role="alert" hidden>${texts.offline}</p>
    <div id="driver-card" class="row"${state?.driver ? '' : ' hidden'}>
      <div>
        <strong id="driver">${escapeHtml(labels.driver)}</strong>
        <p id="car">${escapeHtml(labels.car)}</p>
      </div>
      <strong id="plate">${escapeHtml(labels.plate)}</strong>
    </div>
    ${state?.status === 'sos' ? `<div id="calls" class="row">${callLinks}</div>` : ''}
  </main>
</body>
</html>`;
}
