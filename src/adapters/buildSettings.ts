import Config from 'react-native-config';

/** The values of .env at build time. The native build refuses a release without `API_URL`. */
export const buildSettings = {
  apiUrl: Config.API_URL ?? '',
  bugsnagApiKey: Config.BUGSNAG_API_KEY || null,
};
