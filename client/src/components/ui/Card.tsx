import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {gutter, radius} from './layout';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The children bring their own padding. */
  bare?: boolean;
}

export function Card({children, onPress, style, bare}: Props): ReactElement {
  const {colors} = useAppTheme();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
    style,
  ];
  const content = <View style={!bare && styles.content}>{children}</View>;
  return onPress ? (
    <TouchableRipple role="button" borderless onPress={onPress} style={cardStyle}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius, borderWidth: 1},
  content: {padding: gutter, gap: 8},
});
