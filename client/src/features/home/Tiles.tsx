import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/ui/Card';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppNavigation} from '../navigation/routes';

export function RegisterTile(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {navigate} = useAppNavigation();
  const foreground = {color: colors.onPrimary};
  return (
    <Card
      onPress={() => navigate('Register')}
      style={{backgroundColor: colors.primary, borderColor: colors.primary}}>
      <View style={[layout.row, styles.lead]}>
        <Icon name="test-tube" size={36} {...foreground} />
        <View style={[layout.fill, layout.tight]}>
          <Text variant="titleLarge" style={[layout.strong, foreground]}>
            {t('tile.register.title')}
          </Text>
          <Text variant="bodyMedium" style={foreground}>
            {t('tile.register.hint')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function Tiles(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {navigate} = useAppNavigation();
  const {fontScale} = useWindowDimensions();
  const tiles = [
    ['test', 'map-marker-radius', () => navigate('Finder', {type: 'test'})],
    ['contacts', 'phone', () => navigate('Contacts')],
    ['ccc', 'bed', () => navigate('Finder', {type: 'ccc'})],
    ['dchc', 'hospital-building', () => navigate('Finder', {type: 'dchc'})],
    ['isolation', 'home-heart', () => navigate('Declare')],
    ['faqs', 'frequently-asked-questions', () => navigate('Faqs')],
    ['query', 'comment-question', () => navigate('Ticket', {kind: 'query'})],
    ['complaint', 'comment-alert', () => navigate('Ticket', {kind: 'complaint'})],
    ['articles', 'bullhorn', () => navigate('Articles')],
  ] as const satisfies [string, IconName, () => void][];
  return (
    <View style={styles.grid}>
      {tiles.map(([name, icon, open]) => (
        <Card key={name} onPress={open} style={[styles.tile, {flexBasis: 138 * fontScale}]}>
          <Icon name={icon} size={28} color={colors.primary} />
          <View>
            <Text variant="titleSmall">{t(`tile.${name}.title`)}</Text>
            <Muted variant="bodySmall">{t(`tile.${name}.hint`)}</Muted>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: {paddingVertical: 6},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  tile: {flexGrow: 1, flexShrink: 1, minWidth: '30%'},
});
