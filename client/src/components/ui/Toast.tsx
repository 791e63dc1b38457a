import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {touchTarget} from './layout';
import {caught, isClientError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';

interface Toast {
  text: string;
  retry?: () => unknown;
}

interface ToastControls {
  show: (text: string) => void;
  /** Offers `retry` unless the server refused, which trying again would not change. */
  showError: (thrown: unknown, retry: () => unknown) => void;
  hide: () => void;
  /** Hides the toast if it offers this retry, whose form is gone or has been cleared. */
  withdraw: (retry: () => unknown) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return use(ToastContext) as ToastControls;
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const hide = useCallback(() => setToast(null), []);
  const withdraw = useCallback(
    (retry: () => unknown) => setToast(shown => (shown?.retry === retry ? null : shown)),
    [],
  );
  const controls = useMemo<ToastControls>(
    () => ({
      hide,
      withdraw,
      show: text => setToast({text}),
      showError: (thrown, retry) => {
        const error = caught(thrown);
        if (error.code === 'superseded') return;
        setToast({
          text: describeError(error, t),
          retry: isClientError(error) ? undefined : retry,
        });
      },
    }),
    [t, hide, withdraw],
  );
  const retry = toast?.retry;
  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Snackbar
          key={toast.text}
          visible
          duration={retry ? 20_000 : 5000}
          onDismiss={hide}
          action={
            retry && {
              label: t('common.retry'),
              contentStyle: styles.action,
              // Paper dismisses the toast after this returns, which would hide the retry's own.
              onPress: () => void Promise.resolve().then(retry),
            }
          }
          wrapperStyle={styles.aboveFooter}
          style={[styles.toast, !retry && styles.untouchable]}>
          {toast.text}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  aboveFooter: {bottom: 72, alignItems: 'center', paddingHorizontal: 12},
  toast: {width: '100%', maxWidth: 560},
  untouchable: {pointerEvents: 'none'},
  action: {minHeight: touchTarget},
});
