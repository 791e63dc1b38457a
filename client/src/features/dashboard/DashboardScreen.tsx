import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {OpenCounts} from './OpenCounts';
import {Tasks} from './Tasks';
import {useDashboardQuery, useTestTasksQuery} from './dashboardApi';
import {useSetupStep, type SetupStep} from './useSetupStep';
import {Button} from '../../components/ui/Button';
import {LinkCard} from '../../components/ui/LinkCard';
import {Screen} from '../../components/ui/Screen';
import {EmptyState, QueryFallback} from '../../components/ui/States';
import {Heading} from '../../components/ui/Text';
import type {IconName} from '../../device/icons/Icon';
import {useAppSelector} from '../../utils/redux';
import {ConfirmOfficers} from '../admin/ConfirmOfficers';
import {GateLink, HelplineLink} from '../gate/GateLinks';
import {useAppNavigation, type ScreenProps} from '../navigation/routes';
import {selectDistrictName} from '../offlineLists/offlineListsSlice';
import {RefreshError} from '../queues/RefreshError';
import {queueRefreshMs} from '../queues/queueCountsApi';
import {DayNumbers} from '../reports/DayNumbers';
import type {Resource} from '../resources/resourcesApi';
import {selectUser} from '../session/sessionSlice';

const icons: Record<Resource, IconName> = {
  facilities: 'hospital-building',
  districts: 'map-marker',
  officers: 'account-tie',
  contacts: 'phone',
  faqs: 'frequently-asked-questions',
  articles: 'bullhorn',
};

function NextStep({
  step,
  onSkip,
}: {
  step: Exclude<SetupStep, 'done'>;
  onSkip: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const add = (): void =>
    step === 'facilities' ? navigate('FacilityForm') : navigate('AdminForm', {resource: step});
  return (
    <Screen>
      <EmptyState
        icon={icons[step]}
        title={t(`setup.${step}.title`)}
        hint={t(`setup.${step}.hint`)}>
        <Button variant="primary" icon="plus" label={t(`resource.${step}.add`)} onPress={add} />
        <Button variant="text" label={t('setup.skip')} onPress={onSkip} />
      </EmptyState>
    </Screen>
  );
}

export function DashboardScreen({navigation}: ScreenProps<'Dashboard'>): ReactElement {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const isAdmin = user?.role === 'admin';
  const district = useAppSelector(state => selectDistrictName(state, user?.officerDistrictId));
  const setup = useSetupStep(isAdmin);
  const [skipped, setSkipped] = useState(false);
  const polling = {pollingInterval: useIsFocused() ? queueRefreshMs : 0};
  const counts = useDashboardQuery(undefined, polling);
  const tasks = useTestTasksQuery(undefined, polling);
  const stale = [counts, tasks].find(({data, error}) => data && error);
  const retry = (): unknown => [counts.refetch(), tasks.refetch()];

  const hasWork = Object.values(counts.data ?? {}).some(count => count > 0);
  if (!setup.data && !setup.error) return <QueryFallback {...setup} />;
  if (setup.data && setup.data !== 'done' && !skipped && !hasWork) {
    return <NextStep step={setup.data} onSkip={() => setSkipped(true)} />;
  }

  const resources = isAdmin ? (Object.keys(icons) as Resource[]) : (['facilities'] as const);
  const open = (resource: Resource): void =>
    resource === 'facilities'
      ? navigation.navigate('Facilities')
      : navigation.navigate('AdminList', {resource});
  return (
    <Screen wide footer={stale && <RefreshError error={stale.error} onRetry={retry} />}>
      <Heading variant="titleLarge">
        {isAdmin ? t('dashboard.statewide') : (district ?? t('dashboard.yourDistrict'))}
      </Heading>
      {isAdmin && <ConfirmOfficers />}
      {tasks.data && <Tasks tasks={tasks.data} />}
      {!(tasks.data && counts.data) && (
        <QueryFallback error={tasks.error ?? counts.error} refetch={retry} />
      )}
      <View style={styles.links}>
        <View style={styles.link}>
          <GateLink />
        </View>
        <View style={styles.link}>
          <LinkCard
            icon="calendar"
            title={t('title.Week')}
            detail={t('week.hint')}
            onPress={() => navigation.navigate('Week')}
          />
        </View>
        <View style={styles.link}>
          <HelplineLink />
        </View>
      </View>
      {counts.data && <OpenCounts counts={counts.data} />}
      <DayNumbers />
      <Heading>{t(isAdmin ? 'dashboard.console' : 'dashboard.more')}</Heading>
      <View style={styles.links}>
        {resources.map(resource => (
          <View key={resource} style={styles.link}>
            <LinkCard
              icon={icons[resource]}
              title={t(`resource.${resource}.title`)}
              onPress={() => open(resource)}
            />
          </View>
        ))}
        <View style={styles.link}>
          <LinkCard
            icon="account"
            title={t('dashboard.asResident')}
            onPress={() => navigation.navigate('Home')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  link: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
});
