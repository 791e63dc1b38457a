import type {ComponentType, ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

import {
  dimmedOpacity,
  type PlainButtonProps,
  type PlainIconProps,
  type PlainTextProps,
  type PlainViewProps,
} from './plainViewProps';
import {Icon} from '../icons/Icon';

// For the rows of long lists, which Paper's components would make slow.

export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
export const PlainIcon: ComponentType<PlainIconProps> = Icon;

export function PlainButton({style, ...props}: PlainButtonProps): ReactElement {
  return (
    <Pressable
      {...props}
      style={({pressed}) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({dimmed: {opacity: dimmedOpacity}});
