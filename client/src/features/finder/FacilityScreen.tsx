import {freeTotal} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Screen} from '../../components/ui/Screen';
import {NotFound} from '../../components/ui/States';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {BedFreshness} from '../facilities/BedSummary';
import {PlaceDetails} from '../facilities/PlaceDetails';
import {selectFacility} from '../facilities/facilitiesSlice';
import type {ScreenProps} from '../navigation/routes';
import {LastSynced, OnceSynced} from '../offlineLists/Synced';
import {useSync} from '../offlineLists/useSync';

export function FacilityScreen({route, navigation}: ScreenProps<'Facility'>): ReactElement {
  const {t} = useTranslation();
  const facility = useAppSelector(state => selectFacility(state, route.params.id));
  useSync('facilities', {live: true});
  if (!facility) {
    return (
      <OnceSynced name="facilities">
        <NotFound />
      </OnceSynced>
    );
  }
  const {id, type, beds} = facility;
  return (
    <Screen>
      <Card>
        <PlaceDetails place={facility}>
          <Muted>{t(`facilityType.${type}`)}</Muted>
        </PlaceDetails>
      </Card>
      {type === 'test' ? (
        <Button
          variant="primary"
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
