import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import {radius} from './layout';
import {useAppTheme} from '../../utils/appTheme';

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

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 16 / 9, borderRadius: radius},
});
