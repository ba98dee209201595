import auth from './auth.json';
import book from './book.json';
import bus from './bus.json';
import checklist from './checklist.json';
import common from './common.json';
import deletion from './deletion.json';
import documents from './documents.json';
import emergency from './emergency.json';
import errors from './errors.json';
import help from './help.json';
import itinerary from './itinerary.json';
import journal from './journal.json';
import linking from './linking.json';
import messages from './messages.json';
import more from './more.json';
import notifications from './notifications.json';
import offers from './offers.json';
import pois from './pois.json';
import profile from './profile.json';
import sync from './sync.json';
import trips from './trips.json';

export const en = {
  auth,
  book,
  bus,
  checklist,
  common,
  deletion,
  documents,
  emergency,
  errors,
  help,
  itinerary,
  journal,
  linking,
  messages,
  more,
  notifications,
  offers,
  pois,
  profile,
  sync,
  trips,
};
