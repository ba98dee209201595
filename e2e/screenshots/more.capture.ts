import { defineCapture } from './defineCapture';

defineCapture('offers and messages', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(new RegExp(t('messages.title')));
  await captureScreen('messages');
  await phone.pressControl(/Dinner/);
  await captureScreen('messages-detail');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('common.tabs.OffersTab'), 'tab');
  await captureScreen('offers');
  await phone.pressControl(/Dolomites/);
  await captureScreen('offers-detail');
  await phone.pressControl(t('offers.request'));
  await captureScreen('offers-enquiry');
  await phone.pressControl(t('offers.sendEnquiry'));
  await phone.pressControl(t('common.nextPicture'));
  await phone.getText('2 / 3').waitFor();
  await captureScreen('offers-requested');
});

defineCapture('my data, help and deletion', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(t('common.tabs.MoreTab'), 'tab');
  await phone.pressControl(new RegExp(t('profile.title')));
  await phone.pressControl(t('profile.edit'));
  await captureScreen('profile-editor');
  await phone.fillField(t('profile.fields.phone'), '+49 171 3920045');
  await phone.pressControl(t('profile.sendChanges'));
  await phone.getText(t('profile.statuses.pending')).waitFor();
  await captureScreen('profile');

  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('help.title'));
  await captureScreen('help');
  await phone.pressControl(/Finding your bus|Zum Bus finden/);
  await captureScreen('help-article');
  await phone.pressControl(t('common.back'));
  await phone.fillField(t('help.search'), 'zeppelin');
  await captureScreen('help-no-results');

  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('deletion.request'));
  await captureScreen('deletion');
  await phone.pressControl(t('deletion.request'));
  await phone.pressDialogButton(t('deletion.confirm'));
  await phone.getText(t('deletion.pendingTitle')).waitFor();
  await captureScreen('deletion-pending');
});
