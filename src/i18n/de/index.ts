import auth from './auth.json';
import bus from './bus.json';
import checklist from './checklist.json';
import common from './common.json';
import documents from './documents.json';
import emergency from './emergency.json';
import errors from './errors.json';
import journal from './journal.json';
import linking from './linking.json';
import more from './more.json';
import pois from './pois.json';
import sync from './sync.json';
import trips from './trips.json';

export const de = {
  auth,
  bus,
  checklist,
  common,
  documents,
  emergency,
  errors,
  journal,
  linking,
  more,
  pois,
  sync,
  trips,
};
