import fc from 'fast-check';

import { buildErrorResponse, FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { checklistCollection } from '../checklist/collection';
import { selectChecklistItems } from '../checklist/selectors';
import { addChecklistItem, updateChecklistItem } from '../checklist/thunks';
import { selectTripEntries } from '../journal/selectors';
import { deleteEntry, writeEntryText } from '../journal/thunks';
import { selectIsSignedIn } from '../session/selectors';
import { selectUnsentCount } from './selectors';
import { removeRecord } from './thunks';

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 200);
const TRIP_ID = 'trip-1';
const ROUTES = ['/journal', '/checklist'].flatMap(path => [
  `GET ${path}`,
  `PUT ${path}/*`,
  `DELETE ${path}/*`,
]);

const waitFor = durationMs => new Promise(resolve => setTimeout(resolve, durationMs));

const FAULTS = {
  lostRequest: () => Promise.reject(new Error('Request lost')),
  lostResponse: handleRequest => handleRequest().then(FAULTS.lostRequest),
  serverError: () => buildErrorResponse(500, 'server_error'),
  errorAfterWrite: handleRequest =>
    handleRequest().then(() => buildErrorResponse(503, 'unavailable')),
  slowRequest: handleRequest => waitFor(4_000).then(handleRequest),
  slowResponse: handleRequest => handleRequest().finally(() => waitFor(6_000)),
  timedOutResponse: handleRequest => handleRequest().finally(() => waitFor(20_000)),
};

/** A phone, its server, and a model of what the traveller entered. Each method is a command. */
class Simulation {
  server = new FakeServer();
  journalTable = new FakeTable(this.server, '/journal');
  checklistTable = new FakeTable(this.server, '/checklist');
  expected = { texts: [], items: [] };
  pendingFaults = [];
  editCount = 0;

  async startPhone() {
    for (const route of ROUTES) {
      const handler = this.server.setHandler(route, request => {
        const applyFault = this.pendingFaults.shift();
        return applyFault ? applyFault(async () => handler(request)) : handler(request);
      });
    }
    this.device = await createSignedInDevice(this.server);
  }

  writeText(seed) {
    const dayIndex = (seed % 3) + 1;
    const text = `Text ${++this.editCount}`;
    this.device.store.dispatch(writeEntryText({ tripId: TRIP_ID, dayIndex }, text));
    this.expected.texts = [
      ...this.expected.texts.filter(entry => entry.dayIndex !== dayIndex),
      { dayIndex, text },
    ];
  }

  deleteText(seed) {
    const dayIndex = (seed % 3) + 1;
    this.device.store.dispatch(deleteEntry({ tripId: TRIP_ID, dayIndex }));
    this.expected.texts = this.expected.texts.filter(entry => entry.dayIndex !== dayIndex);
  }

  addItem() {
    const label = `Item ${++this.editCount}`;
    this.device.store.dispatch(addChecklistItem(TRIP_ID, { category: 'Bag', label }));
    this.expected.items.push({ label, checked: false });
  }

  toggleItem(seed) {
    const item = this.expected.items[seed % this.expected.items.length];
    if (item) {
      item.checked = !item.checked;
      this.device.store.dispatch(
        updateChecklistItem(this.findPhoneItem(item).id, { checked: item.checked }),
      );
    }
  }

  deleteItem(seed) {
    const [item] = this.expected.items.splice(seed % this.expected.items.length, 1);
    if (item) {
      this.device.store.dispatch(removeRecord(checklistCollection, this.findPhoneItem(item)));
    }
  }

  injectFault = seed =>
    this.pendingFaults.push(Object.values(FAULTS)[seed % Object.keys(FAULTS).length]);
  passTime = seed => advanceTime(seed * 100);
  switchNetwork = seed => this.device.setOnline(seed % 3 > 0);
  refreshLists = () => this.device.setForeground(true);
  expireAccessToken = () => this.server.expireAccessTokens();
  expireSession = () => this.server.endSessions();
  restartApp = () => this.device.launchApp();

  async restoreSession() {
    await this.device.setOnline(true);
    if (!selectIsSignedIn(this.device.store.getState())) {
      await this.device.signIn();
    }
  }

  findPhoneItem({ label }) {
    return selectChecklistItems(this.device.store.getState(), TRIP_ID).find(
      item => item.label === label,
    );
  }
}

const COMMAND_NAMES = [
  'writeText',
  'writeText',
  'deleteText',
  'addItem',
  'toggleItem',
  'deleteItem',
  'injectFault',
  'injectFault',
  'passTime',
  'passTime',
  'switchNetwork',
  'refreshLists',
  'expireAccessToken',
  'expireSession',
  'restoreSession',
  'restartApp',
];

function describeContent(entries, items) {
  return [
    ...entries.map(entry => `${entry.dayIndex}: ${entry.text}`),
    ...items.map(item => `${item.label}: ${item.checked}`),
  ].sort();
}

function expectPhoneToMatchModel({ device, expected }) {
  const state = device.store.getState();
  expect(
    describeContent(selectTripEntries(state, TRIP_ID), selectChecklistItems(state, TRIP_ID)),
  ).toEqual(describeContent(expected.texts, expected.items));
}

async function runCommands(commands) {
  const simulation = new Simulation();
  await simulation.startPhone();
  for (const [name, seed] of commands) {
    await simulation[name](seed);
    await advanceTime();
    expectPhoneToMatchModel(simulation);
  }

  simulation.pendingFaults = [];
  await simulation.restoreSession();
  await simulation.refreshLists();
  await advanceTime(30_000);
  await simulation.restoreSession();
  await advanceTime(90_000);

  const { device, journalTable, checklistTable, expected } = simulation;
  expectPhoneToMatchModel(simulation);
  expect(describeContent(journalTable.listRecords(), checklistTable.listRecords())).toEqual(
    describeContent(expected.texts, expected.items),
  );
  expect(selectUnsentCount(device.store.getState())).toBe(0);
  device.stopApp();
}

test(
  'no edit is lost or duplicated under random faults, expiries and restarts',
  () => {
    const commands = fc.array(fc.tuple(fc.constantFrom(...COMMAND_NAMES), fc.nat(60)), {
      maxLength: 60,
      size: 'max',
    });
    return fc.assert(fc.asyncProperty(commands, runCommands), {
      seed: 20270512,
      numRuns: RUN_COUNT,
    });
  },
  RUN_COUNT * 1_000,
);
