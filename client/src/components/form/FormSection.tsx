import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../../utils/appTheme';
import {Card} from '../ui/Card';
import {Heading} from '../ui/Text';
import {layout} from '../ui/layout';

export function FormSection({title, children}: {title: string; children: ReactNode}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card>
      <Heading style={{color: colors.primary}}>{title}</Heading>
      <View style={layout.stack}>{children}</View>
    </Card>
  );
}
