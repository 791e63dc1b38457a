import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

export function RefNumber({value}: {value: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <Muted>{t('request.reference')}</Muted>
      <Text selectable variant="headlineMedium" style={layout.strong}>
        {value}
      </Text>
    </View>
  );
}
