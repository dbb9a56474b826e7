import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, ko: { translation: ko } };

export function selectLanguage(preferredCodes: string[]): string {
  return preferredCodes.find(code => code in RESOURCES) ?? 'en';
}

export function createI18n(preferredCodes: string[]): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: selectLanguage(preferredCodes),
    resources: RESOURCES,
    // The Korean emailCode.beforeAddress is empty.
    returnEmptyString: true,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
