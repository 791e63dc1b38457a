import {facilityTypes, nearbyKm} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {FacilityCard} from './FacilityCard';
import {FinderMap} from './FinderMap';
import {useFinder} from './useFinder';
import {Action} from '../../components/Action';
import {Choices} from '../../components/Choice';
import {List} from '../../components/List';
import {Picker} from '../../components/Picker';
import {Frame} from '../../components/Screen';
import {Empty, Loading} from '../../components/States';
import {LastSynced, OnceSynced} from '../../components/Synced';
import {Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import {hasMap} from '../../device/MapSurface';
import {selectDistricts} from '../../utils/referenceSlice';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import {useSync} from '../../utils/useSync';

export function FinderScreen({route, navigation}: ScreenProps<'Finder'>): ReactElement {
  const {type} = route.params;
  const {t} = useTranslation();
  const districts = useSelector(selectDistricts);
  const [districtId, setDistrictId] = useState(useSelector(selectUser)?.homeDistrictId ?? null);
  const [mapWanted, setMapWanted] = useState(false);
  const {basis, found} = useFinder(type, districtId);
  useSync('facilities');

  const open = (id: string): void => navigation.navigate('Facility', {id});
  const byDistrict = basis === 'noPosition' || basis === 'nothingNearby';
  const mappable = hasMap && found.length > 0;
  const header = (
    <>
      <Choices
        label={t('field.facilityType')}
        options={facilityTypes.map(value => ({value, label: t(`tile.${value}.title`)}))}
        value={type}
        onChange={chosen => navigation.setParams({type: chosen})}
      />
      {(byDistrict || basis === 'nearby') && <Muted>{t(`finder.${basis}`, {km: nearbyKm})}</Muted>}
      {byDistrict && (
        <Picker
          label={t('field.district')}
          options={districts}
          value={districtId}
          onChange={setDistrictId}
        />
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
          <Empty icon="map-marker" title={t('finder.none')} hint={t('finder.noneHint')} />
        ) : (
          <Empty
            icon="map-marker"
            title={t(districtId ? 'finder.noneInDistrict' : 'finder.pickDistrict')}
          />
        )}
      </OnceSynced>
    );
  const viewSwitch = (
    <Action
      icon={mapWanted ? 'format-list-bulleted' : 'map'}
      label={t(mapWanted ? 'finder.showList' : 'finder.showMap')}
      onPress={() => setMapWanted(!mapWanted)}
    />
  );
  return (
    <Frame footer={mappable && viewSwitch}>
      {mappable && mapWanted ? (
        <>
          <View style={[layout.column, layout.snug, styles.aboveMap]}>{header}</View>
          <FinderMap key={`${type}:${districtId}`} facilities={found} onOpen={open} />
        </>
      ) : (
        <List
          items={found}
          header={header}
          empty={empty}
          renderItem={facility => <FacilityCard facility={facility} onOpen={open} />}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  aboveMap: {paddingVertical: 12},
});
