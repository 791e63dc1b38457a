import {useIsFocused} from '@react-navigation/native';
import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {IconAction} from '../components/IconAction';
import {layout} from '../components/layout';
import {Icon} from '../device/Icon';
import {Announcement} from '../features/push/Announcement';
import {useAppTheme} from '../utils/appTheme';
import {selectOnline} from '../utils/connectionSlice';

function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  const {ground, ink} = useAppTheme().tones.warning;
  return (
    <View role="alert" style={{backgroundColor: ground}}>
      <View style={[layout.column, layout.row, styles.banner]}>
        <Icon name="cloud-off-outline" size={20} color={ink} />
        <Text variant="bodyMedium" style={[layout.fill, {color: ink}]}>
          {t('common.offline')}
        </Text>
      </View>
    </View>
  );
}

export function Header({navigation, route, options, back}: NativeStackHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {top, left, right} = useSafeAreaInsets();
  const online = useSelector(selectOnline);
  const inView = useIsFocused();
  const wide = route.name === 'Dashboard' || route.name === 'Queue';
  const ground = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <View
      role="banner"
      style={[styles.header, ground, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <View style={[wide ? layout.wideColumn : layout.column, styles.bar]}>
        {back && (
          <IconAction
            icon="arrow-left"
            colour={colors.onSurface}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="titleLarge"
          maxFontSizeMultiplier={1.4}
          style={[styles.title, !back && styles.first]}>
          {options.title}
        </Text>
        {(route.name === 'Home' || route.name === 'Dashboard') && (
          <IconAction
            icon="account"
            label={t('title.Account')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </View>
      {inView && !online && <OfflineBanner />}
      {inView && <Announcement />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {borderBottomWidth: 1},
  bar: {minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  title: {flex: 1, fontWeight: '700', paddingVertical: 6},
  first: {paddingLeft: 12},
  banner: {paddingVertical: 8},
});
