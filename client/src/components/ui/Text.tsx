import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native-paper';

import {layout} from './layout';
import {useAppTheme} from '../../utils/appTheme';

type Props = TextProps<never>;

export function Heading({style, ...props}: Props): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="titleMedium"
      style={[layout.strong, style]}
      {...props}
    />
  );
}

export function Body(props: Props): ReactElement {
  return <Text variant="bodyLarge" {...props} />;
}

export function Muted({style, ...props}: Props): ReactElement {
  const {colors} = useAppTheme();
  return <Text variant="bodyMedium" style={[{color: colors.onSurfaceVariant}, style]} {...props} />;
}
