import {listNames, requestKinds, type Dashboard, type RequestKind} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/ui/Card';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppNavigation} from '../navigation/routes';

const icons: Record<RequestKind, IconName> = {
  test: 'test-tube',
  declaration: 'home-heart',
  ticket: 'comment-text',
};

export function OpenCounts({counts}: {counts: Dashboard}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <View style={styles.cards}>
      {requestKinds.map(kind => (
        <Card key={kind} style={styles.card} onPress={() => navigation.navigate('Queue', {kind})}>
          <View style={layout.row}>
            <Icon name={icons[kind]} size={26} color={colors.primary} />
            <Text variant="titleMedium" style={layout.fill}>
              {t(`queue.title.${kind}`)}
            </Text>
            <Icon name="chevron-right" size={22} color={colors.onSurfaceVariant} />
          </View>
          <View style={[layout.wrap, styles.count]}>
            <Text variant="displaySmall" style={[layout.strong, {color: colors.primary}]}>
              {counts[listNames[kind]]}
            </Text>
            <Muted>{t('dashboard.open')}</Muted>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
  count: {alignItems: 'baseline'},
});
