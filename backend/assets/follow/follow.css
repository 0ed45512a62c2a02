/* Downloaded only by a browser that has no Ethiopic font of its own. */
@font-face {
  font-family: Ethiopic;
  font-weight: 500 900;
  src:
    local('Noto Sans Ethiopic'), local('Kefa'), local('Ebrima'),
    url('/follow-assets/ethiopic.woff2');
  unicode-range: U+1200-139F;
}

:root {
  --background: #09090b;
  --sheet: #121212;
  --card: #18181b;
  --border: #27272a;
  --text: #f4f4f5;
  --text-muted: #a1a1aa;
  --brand: #fbbf24;
  --accent: var(--brand);
  --halo: rgba(251, 191, 36, 0.25);
  color-scheme: dark;
}

[hidden] {
  display: none !important;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  background: var(--background);
  color: var(--text);
  font:
    500 16px/1.4 Ethiopic,
    Inter,
    system-ui,
    sans-serif;
}

[data-status='sos'] {
  --accent: #f87171;
  --halo: rgba(239, 68, 68, 0.28);
}

header {
  position: absolute;
  z-index: 1000;
  top: 16px;
  right: 16px;
  left: 16px;
  display: flex;
  justify-content: space-between;
}

.pill {
  padding: 13px 18px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font-weight: 800;
  text-decoration: none;
}

.brand span {
  color: var(--brand);
}

#map {
  flex: 1;
  min-height: 240px;
  background: var(--background);
}

#map .leaflet-control-attribution {
  background: var(--background);
  color: var(--text-muted);
}

.position-marker {
  box-sizing: border-box;
  border: 3px solid var(--text);
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 0 0 16px var(--halo);
}

main {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
  padding: 24px 16px;
  border: 1px solid var(--border);
  border-radius: 28px 28px 0 0;
  background: var(--sheet);
  overflow-wrap: anywhere;
}

#map[hidden] + main {
  width: calc(100% - 32px);
  margin: auto;
  border-radius: 28px;
}

@media (min-width: 1100px) {
  #map:not([hidden]) + main {
    position: absolute;
    z-index: 1000;
    bottom: 0;
    left: 16px;
    max-width: 440px;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

h1,
#eta {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
}

h1 {
  flex: 1;
}

#eta,
#offline,
[data-status='sos'] h1 {
  color: var(--accent);
}

p {
  margin: 0;
  color: var(--text-muted);
}

p:empty,
[data-status='sos_closed'] #calls {
  display: none;
}

#driver-card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

#plate {
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--text);
  color: var(--background);
  font-size: 20px;
  font-weight: 900;
}

#calls a {
  flex: 1;
  padding: 16px 8px;
  border-radius: 16px;
  background: #dc2626;
  color: #fff;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
}
