import type {ReactNode} from 'react';
import type {StyleProp, TextStyle, ViewStyle} from 'react-native';

import type {IconName} from '../icons/Icon';

export interface PlainViewProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface PlainTextProps {
  /** Give it a font and a colour, unless it is inside another text. */
  style?: StyleProp<TextStyle>;
  numberOfLines?: number;
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

export interface PlainButtonProps extends PlainViewProps {
  role: 'button' | 'checkbox';
  'aria-label'?: string;
  'aria-checked'?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export interface PlainIconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Of a button that is pressed or disabled. */
export const dimmedOpacity = 0.5;
