import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {OpenCounts} from './OpenCounts';
import {useDashboardQuery} from './dashboardApi';
import {useSetupStep, type SetupStep} from './useSetupStep';
import {Action} from '../../components/Action';
import {LinkCard} from '../../components/LinkCard';
import {Screen} from '../../components/Screen';
import {Empty, Pending} from '../../components/States';
import {Heading} from '../../components/Words';
import type {IconName} from '../../device/Icon';
import type {Resource} from '../../utils/managedApi';
import {countsRefreshMs} from '../../utils/queueCountsApi';
import {selectDistrictName} from '../../utils/referenceSlice';
import {useAppNavigation, type ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import type {SharedState} from '../../utils/thunks';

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
      <Empty icon={icons[step]} title={t(`setup.${step}.title`)} hint={t(`setup.${step}.hint`)}>
        <Action look="main" icon="plus" label={t(`resource.${step}.add`)} onPress={add} />
        <Action look="text" label={t('setup.skip')} onPress={onSkip} />
      </Empty>
    </Screen>
  );
}

export function DashboardScreen({navigation}: ScreenProps<'Dashboard'>): ReactElement {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  const isAdmin = user?.role === 'admin';
  const district = useSelector((state: SharedState) =>
    selectDistrictName(state, user?.officerDistrictId),
  );
  const setup = useSetupStep(isAdmin);
  const [skipped, setSkipped] = useState(false);
  const counts = useDashboardQuery(undefined, {
    pollingInterval: useIsFocused() ? countsRefreshMs : 0,
  });

  const hasWork = Object.values(counts.data ?? {}).some(count => count > 0);
  if (!setup.data && !setup.error) return <Pending {...setup} />;
  if (setup.data && setup.data !== 'done' && !skipped && !hasWork) {
    return <NextStep step={setup.data} onSkip={() => setSkipped(true)} />;
  }

  const resources = isAdmin ? (Object.keys(icons) as Resource[]) : (['facilities'] as const);
  const open = (resource: Resource): void =>
    resource === 'facilities'
      ? navigation.navigate('Facilities')
      : navigation.navigate('AdminList', {resource});
  return (
    <Screen wide>
      <Heading variant="titleLarge">
        {isAdmin ? t('dashboard.statewide') : (district ?? t('dashboard.yourDistrict'))}
      </Heading>
      {counts.data ? <OpenCounts counts={counts.data} /> : <Pending {...counts} />}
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
