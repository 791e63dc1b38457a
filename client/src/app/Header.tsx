import {useIsFocused} from '@react-navigation/native';
import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {selectOnline} from '../api/connectionSlice';
import {IconButton} from '../components/ui/IconButton';
import {layout} from '../components/ui/layout';
import {Icon} from '../device/icons/Icon';
import {ArrivalBanner} from '../features/drafts/ArrivalBanner';
import {PushBanners} from '../features/push/PushBanners';
import {useAppTheme} from '../utils/appTheme';
import {useAppSelector} from '../utils/redux';

function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  const {background, foreground} = useAppTheme().tones.warning;
  return (
    <View role="alert" style={{backgroundColor: background}}>
      <View style={[layout.column, layout.row, styles.banner]}>
        <Icon name="cloud-off-outline" size={20} color={foreground} />
        <Text variant="bodyMedium" style={[layout.fill, {color: foreground}]}>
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
  const online = useAppSelector(selectOnline);
  const inView = useIsFocused();
  const wide = ['Dashboard', 'Queue', 'Week'].includes(route.name);
  const background = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <View
      role="banner"
      style={[
        styles.header,
        background,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <View style={[wide ? layout.wideColumn : layout.column, styles.bar]}>
        {back && (
          <IconButton
            icon="arrow-left"
            color={colors.onSurface}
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
          <IconButton
            icon="account"
            label={t('title.Account')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </View>
      {inView && <ArrivalBanner />}
      {inView && !online && <OfflineBanner />}
      {inView && <PushBanners />}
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
