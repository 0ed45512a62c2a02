import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createApp, type EntryServices } from '../App';
import { i18n } from '../src/i18n';
import { useSessionStore } from '../src/store/sessionStore';

export const t = i18n.t;

let stopServices: (() => void) | undefined;

/** Unmounts the app and clears its memory but not its storage, as killing the process does. */
export async function stopApp() {
  cleanup();
  await act(async () => stopServices?.());
  stopServices = undefined;
}

/** Renders the whole app against `server`. A second call in one test restarts the app. */
export async function renderApp(server: { services: EntryServices }) {
  await stopApp();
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

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

afterEach(stopApp);
