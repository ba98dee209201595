import { defineCapture } from './defineCapture';

defineCapture('journal', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(t('common.tabs.JournalTab'), 'tab');
  await phone.page.getByTestId('journal-photo').nth(3).waitFor();
  await captureScreen('journal');
  await phone.pressControl(/arena/);
  await phone.pressControl(t('journal.photoPosition', { position: 2, total: 3 }));
  await captureScreen('journal-photo');
  await phone.pressControl(t('common.close'));
  await phone.setSwitch('Network', 'Offline');
  await phone.choosePhotos(t('journal.choosePhotos'), ['dolomites']);
  await phone.getText(t('journal.waiting')).waitFor();
  await captureScreen('journal-entry');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(/Lake Garda/);
  await captureScreen('journal-trip-picker');
  await phone.pressControl(/Golden Prague/, 'radio');
  await phone.getText(t('trips.chooseTrip')).waitFor({ state: 'hidden' });
  await captureScreen('journal-not-open');
});

defineCapture('journal conflicts', async ({ phone, demo, t, captureScreen }) => {
  const conflictCopies = [{ id: 'copy', text: 'Juliet’s balcony was tiny.', photos: [] }];
  await phone.page.route('**/api/v1/journal', async route => {
    const entries = await (await route.fetch()).json();
    await route.fulfill({ json: entries.map(entry => ({ ...entry, conflictCopies })) });
  });
  await phone.page.route('**/api/v1/journal/*', route =>
    route.fulfill({ status: 400, json: { code: 'day_out_of_range' } }),
  );
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(t('common.tabs.JournalTab'), 'tab');
  await phone.pressControl(/Brenner/);
  await captureScreen('journal-conflict');
  await phone.pressControl(t('journal.addCopy'));
  await phone.getText(t('sync.rejectedCount', { count: 1 })).click();
  await captureScreen('journal-rejected');
});

defineCapture('checklist', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(/Golden Prague/);
  await phone.pressControl(new RegExp(t('checklist.title')));
  await phone.pressControl('Passport or ID card', 'checkbox');
  await captureScreen('checklist');
  await phone.pressControl(t('checklist.editNamedItem', { label: 'Health insurance card' }));
  await captureScreen('checklist-edit');
  await phone.pressControl(t('common.delete'));
  await captureScreen('checklist-undo');
});

defineCapture('programme and book', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(new RegExp(t('itinerary.title')));
  await captureScreen('itinerary');
  await phone.pressControl(t('common.tabs.JournalTab'), 'tab');
  const stalledRoute = new Promise(resolve => phone.page.route('**/api/v1/books', resolve));
  await phone.pressControl(t('book.create'));
  await captureScreen('book-progress');
  await (await stalledRoute).continue();
  await phone.page
    .getByRole('img', { name: /Werner/ })
    .first()
    .waitFor();
  await captureScreen('book');
});
