import Config from 'react-native-config';

interface BuildConfig {
  apiUrl: string;
  hasMapsKey: boolean;
}

export function readBuildConfig(): BuildConfig {
  const { API_URL: apiUrl = '', GOOGLE_MAPS_API_KEY: mapsKey } = Config;
  const requiredPrefix = __DEV__ ? 'http' : 'https://';
  if (!apiUrl.startsWith(requiredPrefix)) {
    throw new Error(`API_URL in .env must start with "${requiredPrefix}", but is "${apiUrl}".`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), hasMapsKey: Boolean(mapsKey) };
}
