import {statuses, tagRequest, type RequestKind} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefNumber} from './RefNumber';
import {RequestCard} from './RequestCard';
import {UnsentPhoto} from './UnsentPhoto';
import {selectCursor, selectMyList} from './myRequestsSlice';
import {useOlderRequests} from './useOlderRequests';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {List} from '../../components/ui/List';
import {Notice} from '../../components/ui/Notice';
import {EmptyState, Loading} from '../../components/ui/States';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';
import {NotificationPrompt} from '../push/NotificationPrompt';

function NoRequests({kind}: {kind: RequestKind}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const heard = useAppSelector(selectCursor) !== null;
  if (!heard) return <Loading label={t('myRequests.waiting')} />;
  const starts = {
    test: {label: t('tile.register.title'), onPress: () => navigate('Register')},
    declaration: {label: t('title.Declare'), onPress: () => navigate('Declare')},
    ticket: {label: t('tile.query.title'), onPress: () => navigate('Ticket', {kind: 'query'})},
  };
  return (
    <EmptyState icon="clipboard-list" title={t(`myRequests.none.${kind}`)}>
      <Button variant="primary" {...starts[kind]} />
    </EmptyState>
  );
}

export function RequestList({kind, sentId}: {kind: RequestKind; sentId?: string}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const records = useAppSelector(state => selectMyList(state, kind));
  const older = useOlderRequests(kind);
  // The receipt says what will happen first, so it goes once anything has.
  const sent = records.find(({id, status}) => id === sentId && status === statuses[kind][0]);
  return (
    <List
      items={[...records, ...older.records]}
      renderItem={record => <RequestCard request={tagRequest(kind, record)} />}
      empty={<NoRequests kind={kind} />}
      end={
        <View style={layout.snug}>
          <ErrorNotice error={older.error} />
          {older.hasMore && (
            <Button
              label={t('myRequests.older')}
              loading={older.loading}
              onPress={older.loadMore}
            />
          )}
        </View>
      }
      header={
        sent && (
          <>
            <Notice tone="success" live text={t(`myRequests.sent.${kind}`)}>
              <RefNumber value={sent.ref} />
              {kind === 'test' && (
                <Button
                  icon="plus"
                  label={t('register.addAnother')}
                  onPress={() => navigate('Register', {alongsideId: sent.id})}
                />
              )}
            </Notice>
            <UnsentPhoto ticketId={sent.id} />
            <NotificationPrompt kind={kind} />
          </>
        )
      }
    />
  );
}
