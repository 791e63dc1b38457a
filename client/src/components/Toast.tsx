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
import {describeFailure} from '../utils/describeFailure';
import {asFailure, isRefusal} from '../utils/failures';

interface Toast {
  text: string;
  retry?: () => unknown;
}

interface Toaster {
  say: (text: string) => void;
  /** Offers `retry` unless the server refused, which trying again would not change. */
  fail: (thrown: unknown, retry: () => unknown) => void;
  clear: () => void;
}

const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  return use(ToastContext) as Toaster;
}

export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const clear = useCallback(() => setToast(null), []);
  const toaster = useMemo<Toaster>(
    () => ({
      clear,
      say: text => setToast({text}),
      fail: (thrown, retry) => {
        const failure = asFailure(thrown);
        if (failure.code === 'superseded') return;
        setToast({
          text: describeFailure(failure, t),
          retry: isRefusal(failure) ? undefined : retry,
        });
      },
    }),
    [t, clear],
  );
  const retry = toast?.retry;
  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <Snackbar
          key={toast.text}
          visible
          duration={retry ? 20_000 : 5000}
          onDismiss={clear}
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
