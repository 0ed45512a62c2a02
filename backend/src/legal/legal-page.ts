import type { Language } from '@adey/core';
import escapeHtml from 'escape-html';
import { LEGAL_PAGE_NAMES, type LegalPageName, type LegalSection } from './legal-texts';
import { AMHARIC_TEXTS } from './legal-texts.am';
import { ENGLISH_TEXTS } from './legal-texts.en';

const TEXTS = { en: ENGLISH_TEXTS, am: AMHARIC_TEXTS };

const STYLESHEET = `
  @font-face { font-family: Ethiopic; font-weight: 400;
    unicode-range: U+1200-139F; src: url('/follow-assets/ethiopic-regular.woff2'); }
  @font-face { font-family: Ethiopic; font-weight: 700 900;
    unicode-range: U+1200-139F; src: url('/follow-assets/ethiopic.woff2'); }
  :root { color-scheme: dark; background: #09090B; color: #F4F4F5; }
  body { max-width: 40rem; margin: 0 auto; padding: 1rem 1.25rem 3rem;
    font: 1rem/1.65 Ethiopic, Inter, system-ui, sans-serif; }
  header, nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 1.5rem; }
  header { justify-content: space-between; }
  header strong { font-size: 1.5rem; font-weight: 800; }
  h1 { margin: 1.5rem 0 0.5rem; font-size: 2rem; font-weight: 800; line-height: 1.25; }
  h2 { margin: 0; font-size: 1.25rem; font-weight: 800; }
  p { color: #A1A1AA; }
  section { margin: 1rem 0; padding: 1.25rem; border: 1px solid #27272A; border-radius: 20px;
    background: #18181B; }
  ul, ol { margin: 0; padding-left: 1.25rem; }
  li { margin-top: 0.75rem; }
  li::marker, a { color: #FBBF24; font-weight: 700; }
  a { display: inline-block; padding: 0.75rem 0; }`;

function renderLink(href: string, text: string): string {
  return `<a href="${escapeHtml(href)}">${escapeHtml(text)}</a>`;
}

function renderSection({ heading, items, ordered }: LegalSection): string {
  const listTag = ordered ? 'ol' : 'ul';
  const listItems = items.map((item) => `<li>${escapeHtml(item)}</li>`).join('');
  return `<section><h2>${escapeHtml(heading)}</h2><${listTag}>${listItems}</${listTag}></section>`;
}

export function renderLegalPage(
  pageName: LegalPageName,
  language: Language,
  deskPhone: string | null,
): string {
  const { appName, openApp, callDesk, pages } = TEXTS[language];
  const { title, summary, sections } = pages[pageName];
  const otherLanguage = language === 'en' ? 'am' : 'en';
  const otherPageLinks = LEGAL_PAGE_NAMES.filter((name) => name !== pageName).map((name) =>
    renderLink(`/${name}?lang=${language}`, pages[name].title),
  );

  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(`${title} · ${appName}`)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>
      <strong>${escapeHtml(appName)}</strong>
      <span lang="${otherLanguage}">
        ${renderLink(`/${pageName}?lang=${otherLanguage}`, TEXTS[otherLanguage].languageName)}
      </span>
    </header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(summary)}</p>
      ${sections.map(renderSection).join('')}
      ${deskPhone ? `<p>${escapeHtml(callDesk)} ${renderLink(`tel:${deskPhone}`, deskPhone)}</p>` : ''}
    </main>
    <nav>${renderLink('/app/', openApp)}${otherPageLinks.join('')}</nav>
  </body>
</html>`;
}
