import { reportBusPosition } from '../support/tracker';
import { defineCapture } from './defineCapture';

defineCapture('bus', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(t('common.tabs.BusTab'), 'tab');
  await phone.getText(t('bus.enableLocation')).waitFor();
  await captureScreen('bus-first-visit');
  await reportBusPosition(phone.page, demo, { ageMinutes: 14.2 });
  await phone.page.getByTestId(/^marker-bus/).waitFor();
  await phone.setSwitch('Location', 'Denied');
  await phone.setSwitch('Network', 'Offline');
  await captureScreen('bus-offline-denied');
  await reportBusPosition(phone.page, demo, { ageMinutes: 4.2 });
  await phone.setSwitch('Network', 'Online');
  await phone.setSwitch('Location', 'Precise');
  await phone.getText(t('bus.updatedAgo', { minutes: 4 })).waitFor();
  await captureScreen('bus');
  await phone.setSwitch('Location', 'Approximate');
  await phone.pressControl(t('bus.toggleSheet'));
  await captureScreen('bus-expanded-approximate');
  await phone.setSwitch('Location', 'Unavailable');
  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(/Golden Prague/, 'radio');
  await captureScreen('bus-upcoming-unavailable');
  await phone.pressControl(/Golden Prague/);
  await phone.pressControl(/Tuscan/, 'radio');
  await captureScreen('bus-no-meeting');
});

defineCapture('places', async ({ phone, demo, t, captureScreen }) => {
  await phone.setSwitch('Location', 'Precise');
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(new RegExp(t('pois.title')));
  await phone.pressControl(t('pois.add'));
  await phone.fillField(t('pois.search'), 'caste');
  await phone.getText('Castello Scaligero').waitFor();
  await captureScreen('poi-search');
  await phone.pressControl(/Castello Scaligero/);
  await captureScreen('poi-editor');
  await phone.pressControl(t('emergency.sosLabel'));
  await phone.pressControl(t('emergency.sendLocation'));
  await phone.getText(t('emergency.notSeen')).waitFor();
  await captureScreen('emergency-sent');
});
