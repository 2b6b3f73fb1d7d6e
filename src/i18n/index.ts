// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './en/account';
import { album } from './en/album';
import { auth } from './en/auth';
import { categories, common } from './en/common';
import { editing } from './en/editing';
import { errors } from './en/errors';
import { insights } from './en/insights';
import { paywall } from './en/paywall';
import { report } from './en/report';
import { scan } from './en/scan';
import { settings } from './en/settings';
import { share } from './en/share';

const translation = {
  account,
  album,
  auth,
  categories,
  common,
  editing,
  errors,
  insights,
  paywall,
  report,
  scan,
  settings,
  share,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
