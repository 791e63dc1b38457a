import {isDueAt, isTooFewDigits, type Facility} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';

import {CheckInBar} from './CheckInBar';
import {GateCounts} from './GateCounts';
import {Matches, StillToCome} from './GateLists';
import type {GateRowProps} from './GateRow';
import {GateSearch} from './GateSearch';
import {SampleQuestion} from './SampleQuestion';
import type {TestRow} from './gateApi';
import {useCheckIns} from './useCheckIns';
import {useGateCentre} from './useGateCentre';
import {api} from '../../api/api';
import {Button} from '../../components/ui/Button';
import {Picker} from '../../components/ui/Picker';
import {Screen, ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, QueryFallback} from '../../components/ui/States';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppDispatch} from '../../utils/redux';
import {useTapGuard} from '../../utils/useTapGuard';
import {useDates} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';
import {useCentres} from '../queues/useCentres';
import {useRowLayout} from '../queues/useRowLayout';
import {gateCentreChosen} from '../settings/settingsSlice';

function CentrePicker({
  centre,
  onChosen,
}: {
  centre?: Facility;
  onChosen?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Picker
      compact
      label={t('field.centre')}
      options={useCentres()}
      value={centre?.id}
      onChange={id => {
        dispatch(gateCentreChosen(id));
        onChosen?.();
      }}
    />
  );
}

function AtCentre({centre}: {centre: Facility}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  const dates = useDates();
  const stacked = useRowLayout() === 'stacked';
  const gate = {facilityId: centre.id, today: dates.today};
  const checkIns = useCheckIns();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  // A check-in empties the box but leaves its matches, so a second tap finds the same row.
  const [q, setQ] = useState('');
  const [refreshes, setRefreshes] = useState(0);
  const [asked, setAsked] = useState<TestRow | null>(null);
  // A double tap on a screen or sheet that has just closed would land on somebody's button.
  const {guarded, lift} = useTapGuard([useIsFocused(), asked?.id, refreshes].join());

  const search = (text: string): void => {
    lift();
    setTyped(text);
    setQ(text.trim());
  };
  const refresh = (): void => {
    search(typed);
    setRefreshes(refreshes + 1);
    dispatch(api.util.invalidateTags(['Queue']));
  };
  const focusBox = (): void => {
    // Someone who is tapping down the whole list has no use for a keyboard.
    if (q) input.current?.focus();
  };
  const checkIn = (test: TestRow): void => {
    void checkIns.take({step: 'sample', test, gate});
    setTyped('');
    focusBox();
  };
  const checkInAsked = (test: TestRow): void => {
    checkIn(test);
    // A sheet holds on to the focus until it has gone.
    setTimeout(focusBox);
  };
  const rowProps: GateRowProps = {
    ...{gate, q, checkIns, t, dates, stacked, guarded},
    onOpen: ({id}) => navigate('QueueItem', {kind: 'test', id}),
    onSample: test => {
      if (isDueAt(test, gate)) checkIn(test);
      else setAsked(test);
    },
    onUndo: test => void checkIns.take({step: 'undo', test, gate}),
    onMiss: focusBox,
  };

  const listKey = JSON.stringify([gate, q, refreshes]);
  return (
    <ScreenContainer footer={<CheckInBar checkIns={checkIns} onUndo={rowProps.onUndo} />}>
      <View style={[layout.column, styles.controls]}>
        <View style={[layout.row, layout.snug]}>
          <View style={layout.fill}>
            <CentrePicker centre={centre} onChosen={refresh} />
          </View>
          <Button
            icon={stacked ? undefined : 'account-plus'}
            label={t('gate.walkIn')}
            onPress={() => navigate('WalkIn', {atCentreId: centre.id})}
          />
        </View>
        <GateCounts centre={centre} today={gate.today} />
        <GateSearch input={input} value={typed} onChange={search} onRefresh={refresh} />
      </View>
      {q === '' ? (
        <StillToCome key={listKey} {...rowProps} />
      ) : isTooFewDigits(q) ? (
        <Muted style={[layout.column, layout.fill, styles.hint]}>{t('gate.moreDigits')}</Muted>
      ) : (
        <Matches
          key={listKey}
          {...rowProps}
          districtId={centre.districtId}
          onShowAll={() => search('')}
        />
      )}
      {asked && (
        <SampleQuestion
          test={asked}
          gate={gate}
          onConfirm={() => checkInAsked(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </ScreenContainer>
  );
}

export function GateScreen(): ReactElement {
  const {t} = useTranslation();
  const {centre, ...centres} = useGateCentre();
  if (centre) return <AtCentre centre={centre} />;
  if (!centres.data) return <QueryFallback {...centres} />;
  return (
    <Screen>
      {centres.data.length === 0 ? (
        <EmptyState icon="map-marker" title={t('finder.none')} />
      ) : (
        <>
          <EmptyState
            icon="map-marker"
            title={t('gate.chooseCentre')}
            hint={t('gate.chooseHint')}
          />
          <CentrePicker />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingTop: 8},
  hint: {paddingTop: 16},
});
