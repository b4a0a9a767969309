import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { loadAsync as loadFonts } from 'expo-font';
import { type ComponentType, useEffect, useState } from 'react';

import { loadValidation } from '../src/services/load-validation';
import { MONOSPACE_FONT } from '../src/theme';
import { waitForPaint } from '../src/utils/paint';
import type { DeferredRouteName } from './routes';

export type DeferredScreens = Record<DeferredRouteName, ComponentType>;

async function loadDeferredScreens(): Promise<DeferredScreens> {
  await waitForPaint();
  const [screens] = await Promise.all([
    import('./deferred-screens'),
    loadFonts({ [MONOSPACE_FONT]: SpaceMono_400Regular }),
  ]);
  return screens;
}

/** Loads everything that the first screen does not need, straight after it is drawn. */
export function useDeferredScreens(): DeferredScreens | null {
  const [screens, setScreens] = useState<DeferredScreens | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    // Validation loads last, because a screen can open without it.
    loadDeferredScreens()
      .then(setScreens)
      .then(waitForPaint)
      .then(loadValidation)
      .catch(setLoadError);
  }, []);

  // The error boundary displays the failure and offers a retry.
  if (loadError) throw loadError;
  return screens;
}
