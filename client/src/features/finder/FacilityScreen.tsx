import {freeTotal} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Action} from '../../components/Action';
import {BedFreshness} from '../../components/BedSummary';
import {Whereabouts} from '../../components/Calling';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Missing} from '../../components/States';
import {LastSynced, OnceSynced} from '../../components/Synced';
import {Body, Heading, Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import {selectFacility} from '../../utils/facilitiesSlice';
import type {ScreenProps} from '../../utils/routes';
import type {SharedState} from '../../utils/thunks';
import {useSync} from '../../utils/useSync';

export function FacilityScreen({route, navigation}: ScreenProps<'Facility'>): ReactElement {
  const {t} = useTranslation();
  const facility = useSelector((state: SharedState) => selectFacility(state, route.params.id));
  useSync('facilities');
  if (!facility) {
    return (
      <OnceSynced name="facilities">
        <Missing />
      </OnceSynced>
    );
  }
  const {id, type, beds} = facility;
  return (
    <Screen>
      <Card>
        <Whereabouts place={facility}>
          <Muted>{t(`facilityType.${type}`)}</Muted>
        </Whereabouts>
      </Card>
      {type === 'test' ? (
        <Action
          look="main"
          icon="test-tube"
          label={t('facility.registerHere')}
          onPress={() => navigation.navigate('Register', {facilityId: id})}
        />
      ) : (
        <Card>
          <View style={[layout.wrap, layout.spread]}>
            <Heading>{t('beds.title')}</Heading>
            <Heading variant="headlineSmall">{t('beds.free', {free: freeTotal(beds)})}</Heading>
          </View>
          {beds.map(({bedType, free, total}) => (
            <View key={bedType} style={[layout.wrap, layout.spread]}>
              <Body>{t(`bedType.${bedType}`)}</Body>
              <Body>{t('beds.freeOf', {free, total})}</Body>
            </View>
          ))}
          <BedFreshness beds={beds} />
        </Card>
      )}
      <LastSynced name="facilities" />
    </Screen>
  );
}
