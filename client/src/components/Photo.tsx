import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import {Pending} from './States';
import {radius} from './layout';
import {useAppTheme} from '../utils/appTheme';
import {usePrivateImageQuery} from '../utils/imagesApi';

export function Photo({uri, label}: {uri: string; label: string}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Image
      source={{uri}}
      alt={label}
      aria-label={label}
      accessibilityIgnoresInvertColors
      resizeMode="contain"
      style={[styles.photo, {backgroundColor: colors.surfaceVariant}]}
    />
  );
}

export function PrivatePhoto({
  label,
  ...image
}: {
  path: string;
  imageKey: string;
  label: string;
}): ReactElement {
  const {currentData, error, refetch} = usePrivateImageQuery(image, {
    refetchOnMountOrArgChange: false,
  });
  return currentData ? (
    <Photo uri={currentData} label={label} />
  ) : (
    <Pending error={error} refetch={refetch} />
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 16 / 9, borderRadius: radius},
});
