import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {iconNames} from './iconNames';

export type IconName = (typeof iconNames)[number];

type PaperIconProps = {name: string; size: number; color?: string; testID?: string};

/** For `PaperProvider`'s `settings.icon`. Icons decorate: the text or button beside them has the name. */
export function paperIcon({name, size, color, testID}: PaperIconProps): ReactElement {
  return (
    <View aria-hidden testID={testID} style={[styles.box, {width: size, height: size}]}>
      <MaterialCommunityIcons name={name as IconName} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
