import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LoadingPage } from '../src/components/LoadingPage';
import { colors } from '../src/theme';
import HomeScreen from './home/home';
import { ProblemListScreen } from './problems/problem-list';
import { DEFERRED_ROUTE_NAMES, type RouteParams } from './routes';
import type { DeferredScreens } from './use-deferred-screens';

interface NavigatorProps {
  /** `null` until they have loaded. */
  deferredScreens: DeferredScreens | null;
}

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function Navigator({ deferredScreens }: NavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {/* The ranked list opens without waiting for the deferred screens. */}
        <Stack.Screen name="ProblemList" getComponent={() => ProblemListScreen} />
        {DEFERRED_ROUTE_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => deferredScreens?.[name] ?? LoadingPage}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
