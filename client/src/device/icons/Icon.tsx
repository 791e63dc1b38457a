import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {iconNames} from './iconNames';

export type IconName = (typeof iconNames)[number];

type Props<Name> = {name: Name; size: number; color?: string};

function Glyph({name, size, color}: Props<IconName>): ReactElement {
  return (
    <View aria-hidden style={[styles.box, {width: size, height: size}]}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}

/** Icons decorate: the text or button beside them has the name. Memoised for long lists. */
export const Icon = memo(Glyph);

/** For `PaperProvider`'s `settings.icon`. */
export function paperIcon({name, size, color}: Props<string>): ReactElement {
  return <Icon name={name as IconName} size={size} color={color} />;
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
