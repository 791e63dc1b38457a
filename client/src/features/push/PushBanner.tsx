import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {bannerDismissed, selectBannerPush} from './pushSlice';
import {describePush} from './showPush';
import {IconButton} from '../../components/ui/IconButton';
import {layout, touchTarget} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';

/** The latest change, shown inside the app whether or not notifications are allowed. */
export function PushBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {background, foreground} = useAppTheme().tones.success;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const push = useAppSelector(selectBannerPush);
  if (!push) return null;
  const open = (): void => {
    dispatch(bannerDismissed());
    navigation.navigate('Request', {kind: push.entityType, id: push.entityId});
  };
  return (
    <View style={{backgroundColor: background}}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <TouchableRipple role="button" onPress={open} style={layout.fill}>
          <View style={[layout.row, styles.message]}>
            <Icon name="bell" size={22} color={foreground} />
            <Text variant="titleSmall" style={[layout.fill, {color: foreground}]}>
              {describePush(push, t)}
            </Text>
          </View>
        </TouchableRipple>
        <IconButton
          icon="close"
          color={foreground}
          label={t('push.dismiss')}
          onPress={() => dispatch(bannerDismissed())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingRight: 4},
  message: {minHeight: touchTarget, paddingVertical: 8},
});
