import auth from './auth.json';
import common from './common.json';
import documents from './documents.json';
import emergency from './emergency.json';
import errors from './errors.json';
import linking from './linking.json';
import more from './more.json';
import trips from './trips.json';

export const en = {
  auth,
  common,
  documents,
  emergency,
  errors,
  linking,
  more,
  trips,
};
