import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {layout} from './layout';
import type {IconName} from '../../device/icons/Icon';
import {PlainIcon, PlainText, PlainView} from '../../device/list/plainViews';
import {themedStyles, useAppTheme, type Tone} from '../../utils/appTheme';

export interface BadgeStyle {
  tone: Tone;
  icon: IconName;
}

export function Badge({tone, icon, label}: BadgeStyle & {label: string}): ReactElement {
  const theme = useAppTheme();
  const {background, foreground} = theme.tones[tone];
  return (
    <PlainView style={[styles.badge, {backgroundColor: background}]}>
      <PlainIcon name={icon} size={16} color={foreground} />
      <PlainText style={[textStyles(theme).label, {color: foreground}]}>{label}</PlainText>
    </PlainView>
  );
}

const textStyles = themedStyles(({fonts}) => ({label: {...fonts.labelMedium, ...layout.shrink}}));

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
