import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import type { Trip } from '../../src/api/trips';
import { Phone } from '../preview/Phone';
import { FakeServer } from './FakeServer';
import { advanceTime, createSignedInDevice, type TestDevice } from './TestDevice';

/** Like `advanceTime`, for a rendered app. */
export async function advanceScreenTime(durationMs = 0): Promise<void> {
  await act(() => advanceTime(durationMs));
}

/** Renders the whole app, with its real navigation, on the device's running store. */
export async function renderApp({ store, services }: TestDevice): Promise<void> {
  render(<Phone store={store} services={services} />);
  await advanceScreenTime();
}

export async function renderSignedInApp(
  trips?: Trip[],
  server = new FakeServer(),
): Promise<TestDevice> {
  server.trips = trips ?? server.trips;
  const device = await createSignedInDevice(server);
  await renderApp(device);
  return device;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceScreenTime();
}

export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId('system-dialog')).getByRole('button', { name }));
  await advanceScreenTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
