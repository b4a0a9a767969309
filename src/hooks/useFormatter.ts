import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { createFormatter, type Formatter } from '../lib/formatter';

const getSharedFormatter = memoizeOne(createFormatter);

/** Returns the formatter for the device's locale and the company's currency. */
export function useFormatter(): Formatter {
  const { storage, locale } = useServices();
  const currency = useSyncExternalStore(
    storage.subscribe,
    () => storage.getSnapshot().companies[0]?.currency,
  );
  return getSharedFormatter(locale, currency);
}
