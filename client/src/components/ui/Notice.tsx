import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout, radius} from './layout';
import {announce} from '../../device/accessibility/announce';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme, type Tone} from '../../utils/appTheme';

const icons: Record<Tone, IconName> = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
  neutral: 'information',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Read out by screen readers when it appears. */
  live?: boolean;
  children?: ReactNode;
}

export function Notice({tone, text, icon = icons[tone], live, children}: Props): ReactElement {
  const {background, foreground} = useAppTheme().tones[tone];
  useEffect(() => {
    if (live) announce(text);
  }, [live, text]);
  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <View style={styles.line}>
        <Icon name={icon} size={22} color={foreground} />
        <Text variant="bodyMedium" style={[layout.fill, {color: foreground}]}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: radius, padding: 12, gap: 10},
  line: {flexDirection: 'row', gap: 10},
});
