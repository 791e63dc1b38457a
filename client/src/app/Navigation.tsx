import {
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Suspense, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from './Header';
import {navigationThemeOf} from './theme';
import {Loading} from '../components/ui/States';
import {ToastProvider} from '../components/ui/Toast';
import type {Routes} from '../features/navigation/routes';
import {useAppTheme} from '../utils/appTheme';

export const Stack = createNativeStackNavigator<Routes>();

export type Paths = NonNullable<LinkingOptions<Routes>['config']>['screens'];

interface Props {
  first: keyof Routes;
  /** Each screen's address in a browser, which makes reload and the back button work there. */
  paths: Paths;
  children: ReactNode;
  container?: NavigationContainerRefWithCurrent<Routes>;
  onReady?: () => void;
}

export function Navigation({first, paths, children, container, onReady}: Props): ReactElement {
  const {t} = useTranslation();
  const theme = useAppTheme();
  return (
    <ToastProvider>
      <NavigationContainer
        ref={container}
        onReady={onReady}
        theme={navigationThemeOf(theme)}
        linking={{prefixes: [], config: {path: 'app', initialRouteName: first, screens: paths}}}>
        <Stack.Navigator
          initialRouteName={first}
          screenLayout={screen => <Suspense fallback={<Loading />}>{screen.children}</Suspense>}
          screenOptions={({route}) => ({
            title: t(`title.${route.name}`),
            header: props => <Header {...props} />,
          })}>
          {children}
        </Stack.Navigator>
      </NavigationContainer>
    </ToastProvider>
  );
}
