/* global document, location, L */

const POLL_INTERVAL_MS = 4000;
const REQUEST_TIMEOUT_MS = 15000;
const INITIAL_ZOOM = 15;
const FINAL_STATUSES = ['arrived', 'cancelled', 'sos_closed', 'expired'];

const mapElement = document.getElementById('map');
let map;
let marker;

function panToMarker() {
  map.panInside(marker.getLatLng(), { padding: [90, 90] });
}

function createMap(position) {
  map = L.map(mapElement, { zoomControl: false }).setView(position, INITIAL_ZOOM);
  map.attributionControl.setPrefix(false);

  const { tileUrl } = mapElement.dataset;
  const attribution = `${tileUrl.includes('mapbox.com') ? '© Mapbox ' : ''}© OpenStreetMap contributors`;
  if (tileUrl) L.tileLayer(tileUrl, { attribution }).addTo(map);

  const icon = L.divIcon({ className: 'position-marker', iconSize: [24, 24] });
  marker = L.marker(position, { icon, interactive: false, keyboard: false }).addTo(map);
  map.on('resize', panToMarker);
}

function showPosition(position) {
  mapElement.hidden = !position;
  if (!position) return;
  if (!map) createMap(position);
  map.invalidateSize();
  marker.setLatLng(position);
  panToMarker();
}

function showState({ status, labels, driver, position }) {
  document.body.dataset.status = status;
  for (const [id, text] of Object.entries(labels)) {
    const element = document.getElementById(id);
    // Assigning unchanged text would make a screen reader announce it again.
    if (element.textContent !== text) element.textContent = text;
  }
  document.getElementById('driver-card').hidden = !driver;
  showPosition(position);
}

async function refreshState() {
  // AbortSignal.timeout is missing from the browsers of older Android phones.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const pagePath = location.pathname.replace(/\/$/, '');
  const response = await fetch(`${pagePath}/state?lang=${document.documentElement.lang}`, {
    signal: controller.signal,
  });

  if (response.status === 404) location.reload();
  else if (response.ok) showState(await response.json());
  else throw new Error(`The state request returned status ${response.status}`);
}

async function pollState() {
  if (FINAL_STATUSES.includes(document.body.dataset.status)) return;
  const offlineNotice = document.getElementById('offline');
  try {
    await refreshState();
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
  setTimeout(pollState, POLL_INTERVAL_MS);
}

pollState();
