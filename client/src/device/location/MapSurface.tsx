import type {Area} from '@covid-health/domain';
import Constants from 'expo-constants';
import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';
import {Text, useTheme} from 'react-native-paper';

import type {MapSurfaceProps} from './mapSurfaceProps';

/** Android's map crashes the app unless it was built with a Google Maps key. */
export const hasMap: boolean =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

function regionOf({lat, lng, latSpan, lngSpan}: Area): Region {
  return {latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan};
}

export function MapSurface({ref, startArea, pins, onZoom}: MapSurfaceProps): ReactElement {
  const {colors} = useTheme();
  const map = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({show: area => map.current?.animateToRegion(regionOf(area))}));
  return (
    <MapView
      ref={map}
      style={styles.map}
      initialRegion={regionOf(startArea)}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({longitudeDelta}) => onZoom(longitudeDelta)}>
      {pins.map(({id, lat, lng, label, count, onPress}) => (
        <Marker
          key={id}
          coordinate={{latitude: lat, longitude: lng}}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={onPress}>
          {count > 1 ? (
            <View style={[styles.cluster, {backgroundColor: colors.primary}]}>
              <Text variant="labelLarge" style={{color: colors.onPrimary}}>
                {count}
              </Text>
            </View>
          ) : null}
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  cluster: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
