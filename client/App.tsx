import {StatusBar} from 'expo-status-bar';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {Obstacle} from './src/app/Obstacle';
import {Root} from './src/app/Root';
import type {AppStore} from './src/app/store';
import {darkTheme, lightTheme} from './src/app/theme';
import {layout} from './src/components/layout';
import {GestureRoot} from './src/device/GestureRoot';
import {paperIcon} from './src/device/Icon';
import {CrashBoundary} from './src/device/crashReports';
import {keepPageInStep, recover} from './src/device/page';

const paperSettings = {icon: paperIcon};

export function App({store}: {store: AppStore}): ReactElement {
  const {t, i18n} = useTranslation();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => keepPageInStep(i18n.language), [i18n.language]);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <StatusBar />
          <View style={[layout.fill, {backgroundColor: theme.colors.background}]}>
            <CrashBoundary
              fallback={retry => (
                <Obstacle title={t('common.crashed')} onRetry={() => recover(retry)} />
              )}>
              <Provider store={store}>
                <Root />
              </Provider>
            </CrashBoundary>
          </View>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
