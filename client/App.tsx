import {StatusBar} from 'expo-status-bar';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ErrorScreen} from './src/app/ErrorScreen';
import {Root} from './src/app/Root';
import type {AppStore} from './src/app/store';
import {darkTheme, lightTheme} from './src/app/theme';
import {layout} from './src/components/ui/layout';
import {CrashBoundary} from './src/device/crashReports/crashReports';
import {paperIcon} from './src/device/icons/Icon';
import {syncPage, recover} from './src/device/lifecycle/page';
import {GestureRoot} from './src/device/system/GestureRoot';

const paperSettings = {icon: paperIcon};

export function App({store}: {store: AppStore}): ReactElement {
  const {t, i18n} = useTranslation();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => syncPage(i18n.language), [i18n.language]);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <StatusBar />
          <View style={[layout.fill, {backgroundColor: theme.colors.background}]}>
            <CrashBoundary
              fallback={retry => (
                <ErrorScreen title={t('common.crashed')} onRetry={() => recover(retry)} />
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
