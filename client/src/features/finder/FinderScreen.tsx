import {bedTypes, facilityTypes, nearbyKm, type BedType} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FacilityCard} from './FacilityCard';
import {FinderMap} from './FinderMap';
import {useFinder} from './useFinder';
import {Button} from '../../components/ui/Button';
import {RadioGroup} from '../../components/ui/Chip';
import {List} from '../../components/ui/List';
import {Picker} from '../../components/ui/Picker';
import {ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, Loading} from '../../components/ui/States';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {hasMap} from '../../device/location/MapSurface';
import {useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {LastSynced, OnceSynced} from '../offlineLists/Synced';
import {selectDistricts} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';

export function FinderScreen({route, navigation}: ScreenProps<'Finder'>): ReactElement {
  const {type} = route.params;
  const {t} = useTranslation();
  const districts = useAppSelector(selectDistricts);
  const [bedChosen, setBedChosen] = useState<BedType | null>(null);
  const freeBed = type === 'test' ? null : bedChosen;
  const [mapWanted, setMapWanted] = useState(false);
  const {basis, found, districtId, lookIn} = useFinder(type, freeBed);
  useSync('facilities', {live: true});

  const open = (id: string): void => navigation.navigate('Facility', {id});
  const byDistrict = basis !== 'nearby' && basis !== 'locating';
  const noneInDistrict = freeBed ? 'finder.noFreeBed' : 'finder.noneInDistrict';
  const mappable = hasMap && found.length > 0;
  const header = (
    <>
      <RadioGroup
        dense
        label={t('field.facilityType')}
        options={facilityTypes.map(value => ({value, label: t(`finder.type.${value}`)}))}
        value={type}
        onChange={chosen => navigation.setParams({type: chosen})}
      />
      {basis !== 'noneListed' && (
        <View style={layout.wrap}>
          <View style={styles.filter}>
            <Picker
              label={t('field.district')}
              noneLabel={t('finder.nearMe')}
              options={districts}
              value={byDistrict ? (districtId ?? 'unchosen') : null}
              onChange={id => lookIn(id || null)}
            />
          </View>
          {type !== 'test' && (
            <View style={styles.filter}>
              <Picker
                label={t('beds.title')}
                noneLabel={t('finder.anyBed')}
                options={bedTypes.map(id => ({id, name: t(`finder.freeBed.${id}`)}))}
                value={freeBed}
                onChange={id => setBedChosen((id as BedType) || null)}
              />
            </View>
          )}
        </View>
      )}
      {(basis === 'nearby' || basis === 'nothingNearby' || basis === 'noPosition') && (
        <Muted>{t(`finder.${basis}`, {km: nearbyKm})}</Muted>
      )}
      {basis === 'noPosition' && (
        <Button icon="map-marker" label={t('finder.locateAgain')} onPress={() => lookIn(null)} />
      )}
      <LastSynced name="facilities" />
    </>
  );
  const empty =
    basis === 'locating' ? (
      <Loading label={t('finder.locating')} />
    ) : (
      <OnceSynced name="facilities">
        {basis === 'noneListed' ? (
          <EmptyState icon="map-marker" title={t('finder.none')} hint={t('finder.noneHint')} />
        ) : (
          <EmptyState
            icon="map-marker"
            title={t(districtId ? noneInDistrict : 'finder.pickDistrict')}
          />
        )}
      </OnceSynced>
    );
  const viewSwitch = (
    <Button
      icon={mapWanted ? 'format-list-bulleted' : 'map'}
      label={t(mapWanted ? 'finder.showList' : 'finder.showMap')}
      onPress={() => setMapWanted(!mapWanted)}
    />
  );
  return (
    <ScreenContainer footer={mappable && viewSwitch}>
      {mappable && mapWanted ? (
        <>
          <View style={[layout.column, layout.snug, styles.aboveMap]}>{header}</View>
          <FinderMap
            key={[type, basis, districtId, freeBed].join()}
            facilities={found}
            onOpen={open}
          />
        </>
      ) : (
        <List
          items={found}
          header={header}
          empty={empty}
          renderItem={facility => <FacilityCard facility={facility} onOpen={open} />}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  filter: {flexGrow: 1, flexBasis: 150},
  aboveMap: {paddingVertical: 12},
});
