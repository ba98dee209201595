import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakePush } from '../../../dev/FakePush';
import { buildMessage } from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  advanceScreenTime,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../../../dev/testing/rendering';
import { createSignedInDevice, disconnectNetwork } from '../../../dev/testing/TestDevice';
import { SEND_DELAY_MS } from '../../store/sync/saga';

let device;

async function launchFromNotification() {
  const push = new FakePush();
  push.openMessage(buildMessage());
  push.openMessage(buildMessage());
  await device.launchApp(services => Object.assign(services, { createPushChannel: () => push }));
  await renderApp(device);
}

beforeEach(async () => {
  const server = new FakeServer();
  server.messages = [buildMessage()];
  device = await createSignedInDevice(server);
});

test('a tap that is reported twice before launch opens Trip detail once', async () => {
  await launchFromNotification();
  expect(screen.getByText('Seat 14A')).toBeOnTheScreen();

  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Current' })).toBeOnTheScreen();
});

test('a tap before launch marks the message read', async () => {
  await launchFromNotification();

  await advanceScreenTime(SEND_DELAY_MS);

  expect(device.server.getRequests('PUT /messages/*/receipt').map(request => request.body)).toEqual(
    [{ read: true }],
  );
});

test('a tap that the system reports again at the next launch is ignored', async () => {
  await launchFromNotification();
  screen.unmount();

  await launchFromNotification();

  expect(screen.getByRole('radio', { name: 'Current' })).toBeOnTheScreen();
});

test('a message that is read offline is no longer unread', async () => {
  await device.launchApp(disconnectNetwork);
  await renderApp(device);
  await pressControl('Messages, 1 new');

  await pressControl('Unread: Dinner at seven');
  await pressControl('Back');

  expect(screen.getByLabelText('Dinner at seven')).toBeOnTheScreen();
});

test('the prompt on Trips turns notifications on', async () => {
  await renderApp(device);

  await pressControl('Yes, tell me');
  await pressControl('More', 'tab');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('the switch leads to the system settings if notifications are denied', async () => {
  device.services.notifications.isAllowed.setValue(false);
  await renderApp(device);
  await pressControl('More', 'tab');

  await act(async () => {
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
  });
  await pressDialogButton('Open settings');

  expect(device.services.linking.lastOpenedUrl.value).toBe('app-settings:');
});
