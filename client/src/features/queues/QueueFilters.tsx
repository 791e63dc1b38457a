import {openStatuses, statuses, type QueueCounts, type Status} from '@covid-health/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useCentres} from './useCentres';
import type {Choosing, QueueFiltering} from './useQueueFilter';
import {Action} from '../../components/Action';
import {Choice, Choices, type Option} from '../../components/Choice';
import {IconAction} from '../../components/IconAction';
import {Picker} from '../../components/Picker';
import {SearchBox} from '../../components/SearchBox';
import {Muted} from '../../components/Words';
import {layout, useIsDesk} from '../../components/layout';
import {DayPicker} from '../../device/DayPicker';
import {api} from '../../utils/api';
import {useDates} from '../../utils/dates';
import {selectDistricts} from '../../utils/referenceSlice';
import {selectUser} from '../../utils/sessionSlice';
import {useAppDispatch} from '../../utils/thunks';

function Filter({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View style={[layout.tight, styles.filter]}>
      <Muted>{label}</Muted>
      {children}
    </View>
  );
}

function TestFilters({chosen, choose}: QueueFiltering): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const centres = useCentres(chosen.districtId);
  const dayLabel = t(chosen.status === 'submitted' ? 'field.preferredDate' : 'queue.slot');
  return (
    <>
      <Filter label={t('field.centre')}>
        <Picker
          compact
          label={t('field.centre')}
          options={centres}
          noneLabel={t('queue.allCentres')}
          value={chosen.facilityId}
          onChange={facilityId => choose({facilityId})}
        />
      </Filter>
      <Filter label={dayLabel}>
        <DayPicker
          label={dayLabel}
          value={chosen.day}
          display={chosen.day ? dates.day(chosen.day) : t('queue.anyDay')}
          clearLabel={t('common.clearDay')}
          onChange={day => choose({day})}
        />
      </Filter>
      <Choice
        role="checkbox"
        label={t('queue.onlyOverdue')}
        chosen={chosen.overdue}
        onPress={() => choose({overdue: !chosen.overdue})}
        style={styles.overdue}
      />
    </>
  );
}

export function QueueFilters({
  counts,
  ...filtering
}: QueueFiltering & {counts?: QueueCounts}): ReactElement {
  const {chosen, choose, filter} = filtering;
  const {kind} = filter;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const desk = useIsDesk();
  const districts = useSelector(selectDistricts);
  const statewide = useSelector(selectUser)?.role === 'admin';
  const [unfolded, setUnfolded] = useState(chosen.facilityId !== '');

  const ofKind: readonly Status[] = statuses[kind];
  const options: Option<Choosing['status']>[] = ofKind.map(value => ({
    value,
    label: [t(`status.${value}`), counts?.[value]].filter(part => part !== undefined).join(' · '),
  }));
  if (openStatuses[kind].length > 1) options.unshift({value: 'allOpen', label: t('queue.allOpen')});
  const active = [chosen.districtId, chosen.facilityId, chosen.day, chosen.overdue].filter(
    Boolean,
  ).length;
  const hasMore = statewide || kind === 'test';

  return (
    <>
      <View style={[layout.row, layout.tight]}>
        <View style={layout.fill}>
          <SearchBox
            label={t('queue.search')}
            value={chosen.search}
            onChange={search => choose({search})}
          />
        </View>
        <IconAction
          icon="refresh"
          label={t('common.refresh')}
          onPress={() => dispatch(api.util.invalidateTags(['Queue']))}
        />
      </View>
      {!filter.q && (
        <>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}>
            <Choices
              label={t('queue.status')}
              options={options}
              value={chosen.status}
              onChange={status => choose({status})}
            />
          </ScrollView>
          {hasMore && !desk && (
            <Action
              icon={unfolded ? 'chevron-up' : 'filter-variant'}
              label={active > 0 ? t('queue.filtersOn', {active}) : t('queue.filters')}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          {hasMore && (desk || unfolded) && (
            <View style={[layout.wrap, styles.filters]}>
              {statewide && (
                <Filter label={t('field.district')}>
                  <Picker
                    compact
                    label={t('field.district')}
                    options={districts}
                    noneLabel={t('queue.allDistricts')}
                    value={chosen.districtId}
                    onChange={districtId => choose({districtId, facilityId: ''})}
                  />
                </Filter>
              )}
              {kind === 'test' && <TestFilters {...filtering} />}
            </View>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-start'},
  filter: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
  overdue: {marginTop: 24},
});
