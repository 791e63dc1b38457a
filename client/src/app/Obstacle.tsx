import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Action} from '../components/Action';
import {Empty} from '../components/States';

/** Fills the window when the app cannot show any screen. */
export function Obstacle({title, onRetry}: {title: string; onRetry: () => unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.middle}>
      <Empty icon="alert-circle" title={title}>
        <Action look="main" label={t('common.retry')} onPress={onRetry} />
      </Empty>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center'},
});
