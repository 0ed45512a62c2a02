/* Darkens the page before the app has loaded, and the browser's scrollbars and autofill. */
:root {
  color-scheme: dark;
}
