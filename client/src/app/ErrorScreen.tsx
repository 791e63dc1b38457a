import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../components/ui/Button';
import {EmptyState} from '../components/ui/States';

/** Fills the window when the app cannot show any screen. */
export function ErrorScreen({
  title,
  hint,
  onRetry,
}: {
  title: string;
  hint?: string;
  onRetry: () => unknown;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="main" style={styles.middle}>
      <EmptyState icon="alert-circle" title={title} hint={hint}>
        <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center'},
});
