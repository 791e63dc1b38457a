import {isOpen, nextStatuses, type RequestKind, type RequestRecord} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Action} from '../../components/Action';
import {ReplyBox} from '../../components/ReplyBox';
import {Confirm} from '../../components/Sheet';
import {useMove} from '../../components/useMove';
import {useAppNavigation} from '../../utils/routes';

export function OwnerActions({
  kind,
  record,
}: {
  kind: RequestKind;
  record: RequestRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {move, busy} = useMove(kind);
  const [asking, setAsking] = useState(false);
  const next = nextStatuses(kind, record.status, ['owner']);
  const cancel = (): Promise<void> => {
    setAsking(false);
    return move(record, {status: 'cancelled'});
  };
  return (
    <>
      {kind === 'ticket' && record.status !== 'closed' && (
        <ReplyBox kind={kind} id={record.id} label={t('request.addMessage')} />
      )}
      {next.includes('open') && (
        <Action
          look="main"
          label={t('request.reopen')}
          busy={busy}
          onPress={() => move(record, {status: 'open'})}
        />
      )}
      {next.includes('cancelled') && (
        <Action
          look="danger"
          label={t('request.cancel')}
          busy={busy}
          onPress={() => setAsking(true)}
        />
      )}
      {kind === 'test' && !isOpen(kind, record.status) && (
        <Action
          look="main"
          label={t('request.again')}
          onPress={() => navigation.navigate('Register', {againId: record.id})}
        />
      )}
      {asking && (
        <Confirm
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
