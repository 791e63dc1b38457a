import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {Heading} from './Words';
import {layout} from './layout';
import {useAppTheme} from '../utils/appTheme';

export function FormSection({title, children}: {title: string; children: ReactNode}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card>
      <Heading style={{color: colors.primary}}>{title}</Heading>
      <View style={layout.stack}>{children}</View>
    </Card>
  );
}
