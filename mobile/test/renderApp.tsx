import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp, type EntryServices } from '../App';
import { i18n } from '../src/i18n';
import { useSessionStore } from '../src/store/sessionStore';

export const t = i18n.t;

let stopServices: (() => void) | undefined;

/** Unmounts the app and clears its memory but not its storage, as killing the process does. */
export async function stopApp() {
  await cleanupAsync();
  await act(async () => stopServices?.());
  stopServices = undefined;
}

/**
 * Renders the whole app against `server`, opened by a deep link if `path` is given.
 * A second call in one test restarts the app.
 */
export async function renderApp(server: { services: EntryServices }, { path = '' } = {}) {
  await stopApp();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `adey://app/${path}` : null);
  const { App, stop } = createApp(server.services);
  stopServices = stop;
  render(<App />);
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('restoring'));
}

/** Waits for an enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressDialogButton(name: string) {
  const button = await waitFor(() =>
    within(screen.getAllByTestId('dialog').at(-1)!).getByRole('button', { name }),
  );
  await act(async () => void fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

afterEach(stopApp);
