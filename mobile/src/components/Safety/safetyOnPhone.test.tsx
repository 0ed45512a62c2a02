import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { AppState, Modal, Platform } from 'react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { BOLE, buildTrip, buildUser } from '../../../test/fixtures';
import { fillField, pressButton, pressDialogButton, renderApp, t } from '../../../test/renderApp';

// Testing Library hides the siblings of a modal sheet, which only iOS really does.
configure({ defaultIncludeHiddenElements: Platform.OS === 'android' });

describe('a ride check during another dialog', () => {
  async function renderCheckOverReport() {
    const trip = buildTrip({ status: 'in_progress' });
    const server = createFakeServer({ user: buildUser(), trips: [trip] });
    server.api.onPost(`/trips/${trip.id}/check`).reply(200, {});
    await renderApp(server);
    await screen.findByRole('button', { name: t('safety.messages.open') });
    await pressButton(t('safety.title'));
    await pressButton(new RegExp(t('safety.report.summary')));
    await fillField(t('safety.report.details'), 'I left my bag');

    const check = { id: 'check-1', tripId: trip.id, cause: 'long_stop' } as const;
    await act(async () => server.socket.emitFromServer('trip:check', check));
    await screen.findByText(t('safety.check.title'));
  }

  it('is answered on top, and the dialog below keeps its text', async () => {
    await renderCheckOverReport();

    await pressDialogButton(t('safety.check.yes'));

    await waitFor(() => expect(screen.queryByText(t('safety.check.title'))).toBeNull());
    expect(screen.getByLabelText(t('safety.report.details'))).toHaveDisplayValue('I left my bag');
  });

  it('uses native modals only on Android, since iOS cannot present two', async () => {
    await renderCheckOverReport();

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 0);
  });
});

describe("an operator's phone", () => {
  const SOS = {
    id: 'sos-1',
    kind: 'sos',
    status: 'open',
    urgent: true,
    reporterId: 'passenger-1',
    people: [{ userId: 'passenger-1', role: 'passenger', name: 'Hana Bekele' }],
    position: BOLE,
  };

  async function renderDesk() {
    const server = createFakeServer({ user: buildUser({ role: 'operator' }) });
    await renderApp(server);
    await screen.findByRole('button', { name: t('common.menu') });
    return (incident: object) =>
      act(async () => server.socket.emitFromServer('operator:incident', incident));
  }

  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('keeps its screen awake', async () => {
    await renderDesk();
    expect(useKeepAwake).toHaveBeenCalledWith('incident-alarm', expect.anything());
  });

  it('asks for the notification permission', async () => {
    await renderDesk();
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  });

  it('raises a notification for an SOS in the background only', async () => {
    const emitIncident = await renderDesk();
    await emitIncident({ ...SOS, id: 'foreground-sos' });
    AppState.currentState = 'background';

    await emitIncident(SOS);

    const content = {
      title: t('incidents.sosFrom.passenger'),
      body: `Hana Bekele · ${BOLE.address}`,
    };
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
      [{ identifier: SOS.id, content }],
    ]);
  });

  it('dismisses the notification when the SOS is taken', async () => {
    const emitIncident = await renderDesk();

    await emitIncident({ ...SOS, status: 'taken' });

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(SOS.id);
  });
});
