import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { DEFAULT_CURRENCY } from '../../config';
import type { DeviceLocale } from '../../lib/formatter';
import type { Device, FileService } from '../services';

const ARABIC_GROUP_SEPARATOR = '\u066C';

/** Figures are displayed in Latin digits, so Arabic separators are mapped to "." and ",". */
function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator, currencyCode }] = getLocales();
  return {
    languageTag,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    groupSeparator: (digitGroupingSeparator ?? '').replace(ARABIC_GROUP_SEPARATOR, ','),
    currencyCode: currencyCode ?? DEFAULT_CURRENCY,
  };
}

export function createDevice(files: FileService): Device {
  return { files, locale: getDeviceLocale(), getNow: () => new Date(), createId: randomUUID };
}
