import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from './Card';
import {Muted} from './Text';
import {layout} from './layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
  children?: ReactNode;
}

export function LinkCard({title, detail, icon, onPress, children}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card onPress={onPress}>
      <View style={layout.row}>
        {icon && <Icon name={icon} size={26} color={colors.primary} />}
        <View style={[layout.fill, layout.tight]}>
          <Text variant="titleMedium">{title}</Text>
          {detail ? <Muted>{detail}</Muted> : null}
          {children}
        </View>
        <Icon name="chevron-right" size={22} color={colors.onSurfaceVariant} />
      </View>
    </Card>
  );
}
