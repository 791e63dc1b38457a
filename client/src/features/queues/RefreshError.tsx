import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {toApiError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';
import {IconButton} from '../../components/ui/IconButton';
import {Notice} from '../../components/ui/Notice';
import {layout} from '../../components/ui/layout';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

/** For a screen's footer, where it is in view however far the screen is scrolled. */
export function RefreshError({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const reason = describeError(toApiError(error), t);
  return (
    <View style={[layout.row, layout.tight]}>
      <View style={layout.fill}>
        <Notice live tone="error" text={t('queue.outOfDate', {reason})} />
      </View>
      <IconButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
