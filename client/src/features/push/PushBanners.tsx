import type {Push, Status} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {bannerDismissed, bannerOpened, bannersCleared, selectBanners} from './pushSlice';
import {describePush} from './showPush';
import type {BadgeStyle} from '../../components/ui/Badge';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {Muted} from '../../components/ui/Text';
import {layout, touchTarget} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';
import {statusStyles} from '../requests/StatusChip';

const bannersInView = 3;

function styleOf({kind, to, centreChange}: Push): BadgeStyle {
  if (centreChange === 'closed') return {tone: 'error', icon: 'alert'};
  if (centreChange) return {tone: 'info', icon: 'map-marker'};
  return kind === 'reply' ? {tone: 'info', icon: 'comment-text'} : statusStyles[to as Status];
}

function PushBanner({push}: {push: Push}): ReactElement {
  const {t} = useTranslation();
  const {tone, icon} = styleOf(push);
  const {background, foreground} = useAppTheme().tones[tone];
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = (): void => {
    dispatch(bannerOpened(push));
    navigation.navigate('Request', {kind: push.entityType, id: push.entityId});
  };
  return (
    <View style={{backgroundColor: background}}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <TouchableRipple role="button" onPress={open} style={layout.fill}>
          <View style={[layout.row, styles.message]}>
            <Icon name={icon} size={22} color={foreground} />
            <Text variant="titleSmall" style={[layout.fill, {color: foreground}]}>
              {describePush(push, t)}
            </Text>
          </View>
        </TouchableRipple>
        <IconButton
          icon="close"
          color={foreground}
          label={t('push.dismiss')}
          onPress={() => dispatch(bannerDismissed(push))}
        />
      </View>
    </View>
  );
}

/** The changes not yet dismissed, shown inside the app whether or not notifications are allowed. */
export function PushBanners(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const banners = useAppSelector(selectBanners);
  const hidden = banners.length - bannersInView;
  return (
    <View style={styles.banners}>
      {banners.slice(-bannersInView).map(push => (
        <PushBanner key={push.id} push={push} />
      ))}
      {hidden > 0 && (
        <View style={[layout.column, layout.row, styles.bar]}>
          <Muted style={layout.fill}>{t('push.more', {count: hidden})}</Muted>
          <Button
            variant="text"
            label={t('push.dismissAll')}
            onPress={() => dispatch(bannersCleared())}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {gap: 1},
  bar: {paddingRight: 4},
  message: {minHeight: touchTarget, paddingVertical: 8},
});
