import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Action} from './Action';
import {Heading, Muted} from './Words';
import {layout} from './layout';
import {Icon, type IconName} from '../device/Icon';
import {useAppTheme} from '../utils/appTheme';
import {describeFailure} from '../utils/describeFailure';
import {asFailure, isRefusal} from '../utils/failures';

export function Loading({label}: {label?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={label ?? t('common.loading')}
      />
      {label && <Muted>{label}</Muted>}
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Empty({icon, title, hint, children}: EmptyProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} color={colors.primary} />
      <Heading style={layout.centred}>{title}</Heading>
      {hint && <Muted style={layout.centred}>{hint}</Muted>}
      {children}
    </View>
  );
}

/** Stands in for data that has not come: a spinner, or why it failed and a way to try again. */
export function Pending({error, refetch}: {error?: unknown; refetch: () => unknown}): ReactElement {
  const {t} = useTranslation();
  if (!error) return <Loading />;
  const failure = asFailure(error);
  return (
    <Empty icon="alert-circle" title={describeFailure(failure, t)}>
      {!isRefusal(failure) && <Action label={t('common.retry')} icon="refresh" onPress={refetch} />}
    </Empty>
  );
}

export function Missing(): ReactElement {
  const {t} = useTranslation();
  return <Empty icon="magnify" title={t('problem.not_found')} />;
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: 12, paddingVertical: 40, paddingHorizontal: 16},
});
