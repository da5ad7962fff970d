import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { en } from './en';

type Message = string | { one: string; other: string };
type MessagePaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${MessagePaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePaths<typeof en>;

const [deviceLocale] = getLocales();

/** Locale of dates and numbers: the device's variety of English, so that they match the text. */
export const FORMAT_LOCALE =
  deviceLocale.languageCode === 'en' ? deviceLocale.languageTag : 'en-US';
export const DEVICE_REGION_CODE = deviceLocale.regionCode;

const i18n = new I18n({ en }, { locale: 'en' });

export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
