// A native app has no HTML document. The browser implementation is in webPage.web.ts.

export function setPageLanguage(_language: string): void {}

export function resetPagePath(): void {}
