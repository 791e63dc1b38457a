import {
  isOpen,
  nextStatuses,
  takesAdditions,
  type RequestKind,
  type RequestRecord,
} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ReplyBox} from './ReplyBox';
import {useRequestTransition} from './useRequestTransition';
import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {useAppNavigation} from '../navigation/routes';

export function OwnerActions({
  kind,
  record,
}: {
  kind: RequestKind;
  record: RequestRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {applyTransition, loading} = useRequestTransition(kind);
  const [asking, setAsking] = useState(false);
  const next = nextStatuses(kind, record.status, ['owner']);
  const cancel = (): Promise<void> => {
    setAsking(false);
    return applyTransition(record, {status: 'cancelled'});
  };
  const reopen = (): Promise<void> => applyTransition(record, {status: 'open'});
  return (
    <>
      {kind === 'ticket' && takesAdditions(kind, record.status) && (
        <ReplyBox
          kind={kind}
          id={record.id}
          label={t('request.addMessage')}
          reopening={next.includes('open') ? {loading, withoutMessage: reopen} : undefined}
        />
      )}
      {next.includes('cancelled') && (
        <Button
          variant="danger"
          label={t('request.cancel')}
          loading={loading}
          onPress={() => setAsking(true)}
        />
      )}
      {kind === 'test' && !isOpen(kind, record.status) && (
        <Button
          variant="primary"
          label={t('request.again')}
          onPress={() => navigation.navigate('Register', {againId: record.id})}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t('request.cancelTitle')}
          text={t('request.cancelText', {ref: record.ref})}
          keepLabel={t('request.keep')}
          confirm={{label: t('request.confirmCancel'), onPress: cancel}}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
