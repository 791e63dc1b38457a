import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from './layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme, type Tone} from '../../utils/appTheme';

export interface BadgeStyle {
  tone: Tone;
  icon: IconName;
}

export function Badge({tone, icon, label}: BadgeStyle & {label: string}): ReactElement {
  const {background, foreground} = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="labelMedium" style={[layout.shrink, {color: foreground}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
