import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useSyncExternalStore } from 'react';

import { LoadingPage } from '../src/components/LoadingPage';
import { useServices } from '../src/context/ServicesContext';
import { hasCompany } from '../src/lib/snapshot';
import { colors } from '../src/theme';
import HomeScreen from './home/home';
import { DEFERRED_ROUTE_NAMES, type RouteParams } from './routes';
import CompanySetupScreen from './setup/company-setup';
import { useDeferredScreens } from './use-deferred-screens';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function Navigator(): ReactElement {
  const { storage } = useServices();
  const isSetUp = useSyncExternalStore(storage.subscribe, () => hasCompany(storage.getSnapshot()));
  const deferredScreens = useDeferredScreens();

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSetUp ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            {DEFERRED_ROUTE_NAMES.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                component={deferredScreens?.[name] ?? LoadingPage}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
