import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {Heading, Muted} from './Text';
import {layout} from './layout';
import {toApiError, isClientError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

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

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({icon, title, hint, children}: EmptyStateProps): ReactElement {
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
export function QueryFallback({
  error,
  refetch,
}: {
  error?: unknown;
  refetch: () => unknown;
}): ReactElement {
  const {t} = useTranslation();
  if (!error) return <Loading />;
  const apiError = toApiError(error);
  return (
    <EmptyState icon="alert-circle" title={describeError(apiError, t)}>
      {!isClientError(apiError) && (
        <Button label={t('common.retry')} icon="refresh" onPress={refetch} />
      )}
    </EmptyState>
  );
}

export function NotFound(): ReactElement {
  const {t} = useTranslation();
  return <EmptyState icon="magnify" title={t('problem.not_found')} />;
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: 12, paddingVertical: 40, paddingHorizontal: 16},
});
