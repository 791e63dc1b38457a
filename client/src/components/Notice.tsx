import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout, radius} from './layout';
import {Icon, type IconName} from '../device/Icon';
import {announce} from '../device/announce';
import {useAppTheme, type Tone} from '../utils/appTheme';

const icons: Record<Tone, IconName> = {
  info: 'information',
  good: 'check-circle',
  warning: 'alert',
  bad: 'alert-circle',
  neutral: 'information',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** Read out by screen readers when it appears. */
  spoken?: boolean;
  children?: ReactNode;
}

export function Notice({tone, text, icon = icons[tone], spoken, children}: Props): ReactElement {
  const {ground, ink} = useAppTheme().tones[tone];
  useEffect(() => {
    if (spoken) announce(text);
  }, [spoken, text]);
  return (
    <View style={[styles.notice, {backgroundColor: ground}]}>
      <View style={styles.line}>
        <Icon name={icon} size={22} color={ink} />
        <Text variant="bodyMedium" style={[layout.fill, {color: ink}]}>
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
