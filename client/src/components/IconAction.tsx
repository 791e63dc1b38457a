import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {touchTarget} from './layout';
import {Icon, type IconName} from '../device/Icon';
import {pressedBySpaceBar} from '../device/spaceBar';
import {useAppTheme} from '../utils/appTheme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  colour?: string;
  /** Makes it a checkbox. */
  checked?: boolean;
}

export function IconAction({icon, label, onPress, colour, checked}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <TouchableRipple
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      borderless
      onPress={() => void onPress()}
      {...(checked !== undefined && pressedBySpaceBar(onPress))}
      style={styles.target}>
      <Icon name={icon} size={24} color={colour ?? colors.primary} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
