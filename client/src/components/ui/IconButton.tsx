import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {touchTarget} from './layout';
import {pressedBySpaceBar} from '../../device/accessibility/spaceBar';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: string;
  /** Makes it a checkbox. */
  checked?: boolean;
}

export function IconButton({icon, label, onPress, color, checked}: Props): ReactElement {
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
      <Icon name={icon} size={24} color={color ?? colors.primary} />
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
