import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { Page } from '../src/components/Page';
import { useAppNavigation } from './routes';

/** Rendered by a screen whose record has been deleted. It leaves the screen as soon as it has focus. */
export function DeletedRecord(): ReactElement {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Page />;
}
