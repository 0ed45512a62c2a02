import { MAX_IMPORT_BYTES, type OperatorPlace, type Report } from '@adey/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createFakeServer } from '../../../../test/fakeServer';
import { buildUser } from '../../../../test/fixtures';
import { fillField, pressButton, pressControl, renderApp, t } from '../../../../test/renderApp';

const mockFileContents = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (text: string) => mockFileContents.set(uri, text) };
  }),
}));

const EDNA_MALL: OperatorPlace = {
  id: 'edna-mall',
  revision: 3,
  bundled: true,
  name: 'Edna Mall',
  nameAm: 'ኤድና ሞል',
  altNames: [],
  kind: 'mall',
  lat: 8.9971,
  lng: 38.7867,
  area: 'Bole',
  areaAm: 'ቦሌ',
};
const FIGURES = {
  requestCount: 10,
  servedCount: 7,
  noDriverCount: 3,
  cancelledByPassengerCount: 0,
  cancelledByDriverCount: 0,
  cancelledBySystemCount: 0,
  servedShare: 0.7,
  medianWaitSeconds: 270,
  p90WaitSeconds: 600,
  completedCount: 7,
  fares: 1400,
};
const REPORT: Report = {
  totals: FIGURES,
  days: [{ day: '2027-02-10', ...FIGURES }],
  noDriverCells: [
    { lat: 9.02, lng: 38.87, area: 'Ayat', areaAm: 'አያት', countsByHour: buildCounts(22, 2) },
    { lat: 8.96, lng: 38.71, area: 'Jemo', areaAm: 'ጀሞ', countsByHour: buildCounts(4, 1) },
  ],
};

function buildCounts(hour: number, count: number) {
  return Array.from({ length: 24 }, (_, index) => (index === hour ? count : 0));
}

async function openPage(path: string) {
  const server = createFakeServer({ user: buildUser({ role: 'operator' }) });
  server.api.onGet('/operator/places').reply(200, { items: [EDNA_MALL] });
  server.api.onGet('/operator/places/edna-mall').reply(200, EDNA_MALL);
  server.api.onGet('/operator/report').reply(200, REPORT);
  await renderApp(server, { path });
  return server.api;
}

describe('Places', () => {
  async function chooseFile(size: number) {
    const asset = { uri: 'file:///cache/places.csv', name: 'places.csv', size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    await pressButton(t('places.import.open'));
    await pressButton(t('places.import.choose'));
  }

  it('imports a file from the document picker only after its preview', async () => {
    const api = await openPage('places');
    const result = { added: 2, updated: 0, changed: 0, refused: [], sample: [] };
    api.onPost(/places\/import/).reply(200, result);
    const listPostedUrls = () => api.history.post.map(({ url }) => url);

    await chooseFile(100);
    await screen.findByText(t('places.import.previewMessage', { fileName: 'places.csv' }));
    expect(listPostedUrls()).toEqual(['/operator/places/import/preview']);

    await pressButton(t('places.import.confirm'));
    await screen.findByText(t('places.import.done', { added: '2', changed: '0' }));
    expect(listPostedUrls().at(-1)).toBe('/operator/places/import');
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    const api = await openPage('places');
    await chooseFile(MAX_IMPORT_BYTES + 1);
    await screen.findByText(t('refusals.payload_too_large'));
    expect(api.history.post).toEqual([]);
  });

  it('saves the point tapped on the map, with the revision that was opened', async () => {
    const api = await openPage('places/edit?placeId=edna-mall');
    api.onPut('/operator/places/edna-mall').reply(200, EDNA_MALL);
    await screen.findByText(t('places.form.movePosition'));
    const coordinate = { latitude: 8.998, longitude: 38.787 };
    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });

    await pressButton(t('common.save'));
    await screen.findByRole('button', { name: t('places.import.open') });
    expect(JSON.parse(api.history.put[0]!.data)).toMatchObject({
      lat: 8.998,
      lng: 38.787,
      revision: 3,
    });
  });

  it('keeps what was typed when another operator changed the place first', async () => {
    const api = await openPage('places/edit?placeId=edna-mall');
    api.onPut('/operator/places/edna-mall').reply(409, { code: 'place_changed', message: '' });
    await fillField(t('places.name'), 'Edna Cinema');
    await pressButton(t('common.save'));
    await screen.findByText(t('refusals.place_changed'));
    expect(screen.getByLabelText(t('places.name'))).toHaveDisplayValue('Edna Cinema');
  });
});

describe('Reports', () => {
  const REPORT_PATH = 'reports?from=2027-02-10&to=2027-02-10';

  it('shows each day’s waits in minutes', async () => {
    await openPage(REPORT_PATH);
    expect(
      await screen.findByLabelText('10 Feb, Median 4.5, 90th percentile 10'),
    ).toBeOnTheScreen();
  });

  it('narrows the areas with no driver to a time of day', async () => {
    await openPage(REPORT_PATH);
    await pressControl('radio', t('reports.noDriver.periods.night'));
    const panel = within(screen.getByLabelText(t('reports.noDriver.title')));
    expect(panel.getByText('Jemo')).toBeOnTheScreen();
    expect(panel.queryByText('Ayat')).toBeNull();
  });

  it('explains a range whose last day is before its first', async () => {
    await openPage(REPORT_PATH);
    await pressButton(new RegExp(t('reports.range.title')));
    await fillField(`${t('reports.range.to')}: ${t('time.dateParts.day')}`, '9');
    await pressButton(t('reports.range.show'));
    expect(await screen.findByText(t('reports.range.invalid', { maxDays: 92 }))).toBeOnTheScreen();
  });

  it('hands the export to the share sheet with its byte-order mark', async () => {
    const api = await openPage(REPORT_PATH);
    api.onGet('/operator/trips.csv').reply(200, 'passenger\r\nሐና\r\n');
    await pressButton(t('reports.exports.trips'));

    const uri = 'file:///cache/adey-trips-2027-02-10-to-2027-02-10.csv';
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        uri,
        expect.objectContaining({ mimeType: 'text/csv' }),
      ),
    );
    expect(mockFileContents.get(uri)).toBe('\uFEFFpassenger\r\nሐና\r\n');
  });
});
