import type {RequestKind} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {UnsentPhoto} from './UnsentPhoto';
import {Action} from '../../components/Action';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {NotifyOffer} from '../../components/NotifyOffer';
import {RequestCard} from '../../components/RequestCard';
import {Reference} from '../../components/RequestHeadline';
import {Empty, Loading} from '../../components/States';
import {selectCursor, selectMyList} from '../../utils/myRequestsSlice';
import {useAppNavigation} from '../../utils/routes';
import type {SharedState} from '../../utils/thunks';

function NoRequests({kind}: {kind: RequestKind}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const heard = useSelector(selectCursor) !== null;
  if (!heard) return <Loading label={t('myRequests.waiting')} />;
  const starts = {
    test: {label: t('tile.register.title'), onPress: () => navigate('Register')},
    declaration: {label: t('title.Declare'), onPress: () => navigate('Declare')},
    ticket: {label: t('tile.query.title'), onPress: () => navigate('Ticket', {kind: 'query'})},
  };
  return (
    <Empty icon="clipboard-list" title={t(`myRequests.none.${kind}`)}>
      <Action look="main" {...starts[kind]} />
    </Empty>
  );
}

export function RequestList({kind, sentId}: {kind: RequestKind; sentId?: string}): ReactElement {
  const {t} = useTranslation();
  const records = useSelector((state: SharedState) => selectMyList(state, kind));
  const sent = records.find(({id}) => id === sentId);
  return (
    <List
      items={records}
      renderItem={record => <RequestCard kind={kind} record={record} />}
      empty={<NoRequests kind={kind} />}
      header={
        sent && (
          <>
            <Notice tone="good" spoken text={t(`myRequests.sent.${kind}`)}>
              <Reference reference={sent.ref} />
            </Notice>
            <UnsentPhoto ticketId={sent.id} />
            <NotifyOffer />
          </>
        )
      }
    />
  );
}
