import {useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {GateRow, type GateRowProps} from './GateRow';
import type {TestRow} from './gateApi';
import {useMatches} from './useMatches';
import {Button} from '../../components/ui/Button';
import {List} from '../../components/ui/List';
import {EmptyState, Loading, QueryFallback} from '../../components/ui/States';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {nothingInView, type ListRef} from '../../device/list/virtualListProps';
import {RefreshError} from '../queues/RefreshError';
import {useQueue} from '../queues/useQueue';

/** Below the list and not above it, where it would push the rows down. */
function OutOfDate({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  return (
    <View style={[layout.column, styles.outOfDate]}>
      <RefreshError error={error} onRetry={onRetry} />
    </View>
  );
}

/** Everyone who is still to come here today. Those checked in meanwhile keep their rows. */
export function StillToCome(rowProps: GateRowProps): ReactElement {
  const {facilityId, today} = rowProps.gate;
  const {t} = useTranslation();
  const list = useRef<ListRef>(null);
  const filter = useMemo(
    () => ({kind: 'test', status: 'scheduled', facilityId, slotDate: today}) as const,
    [facilityId, today],
  );
  const queue = useQueue(filter, () => list.current?.visibleRange() ?? nothingInView);
  const {entries, error} = queue;
  return (
    <>
      <List
        flush
        ref={list}
        items={entries ?? []}
        onEndReached={queue.loadMore}
        renderItem={({row}) => <GateRow {...rowProps} test={row as TestRow} />}
        empty={
          entries ? (
            <EmptyState icon="check-all" title={t('gate.nobody')} hint={t('gate.nobodyHint')} />
          ) : (
            <QueryFallback error={error} refetch={queue.reload} />
          )
        }
        end={queue.loadingMore && <Loading />}
      />
      {entries && <OutOfDate error={error} onRetry={queue.refresh} />}
    </>
  );
}

interface MatchesProps extends GateRowProps {
  districtId: string;
  onShowAll: () => void;
}

export function Matches({districtId, onShowAll, ...rowProps}: MatchesProps): ReactElement {
  const {t} = useTranslation();
  const {rows, hasMore, withEnded, error, refresh} = useMatches(
    rowProps.q,
    rowProps.gate,
    districtId,
  );
  const end = rows && (
    <View style={styles.end}>
      {hasMore && <Muted>{t('gate.tooMany')}</Muted>}
      {!withEnded && (
        <Button variant="text" label={t('gate.showEnded')} onPress={() => refresh(true)} />
      )}
      <Button variant="text" label={t('gate.showAll')} onPress={onShowAll} />
    </View>
  );
  return (
    <>
      <List
        flush
        items={rows ?? []}
        renderItem={row => <GateRow {...rowProps} test={row} />}
        empty={
          rows ? (
            <EmptyState icon="magnify" title={t('common.noMatches')} hint={t('queue.searchHint')} />
          ) : (
            <QueryFallback error={error} refetch={refresh} />
          )
        }
        end={end}
      />
      {rows && <OutOfDate error={error} onRetry={refresh} />}
    </>
  );
}

const styles = StyleSheet.create({
  outOfDate: {paddingVertical: 4},
  // Clear of the column in which the rows have their buttons.
  end: {alignItems: 'flex-start', paddingTop: 8, paddingRight: 96},
});
