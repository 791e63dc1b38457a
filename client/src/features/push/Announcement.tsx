import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {announcementClosed, selectAnnounced} from './pushSlice';
import {describePush} from './showPush';
import {IconAction} from '../../components/IconAction';
import {layout, touchTarget} from '../../components/layout';
import {Icon} from '../../device/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppNavigation} from '../../utils/routes';
import {useAppDispatch} from '../../utils/thunks';

/** The latest change, shown inside the app whether or not notifications are allowed. */
export function Announcement(): ReactElement | null {
  const {t} = useTranslation();
  const {ground, ink} = useAppTheme().tones.good;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const push = useSelector(selectAnnounced);
  if (!push) return null;
  const open = (): void => {
    dispatch(announcementClosed());
    navigation.navigate('Request', {kind: push.entityType, id: push.entityId});
  };
  return (
    <View style={{backgroundColor: ground}}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <TouchableRipple role="button" onPress={open} style={layout.fill}>
          <View style={[layout.row, styles.message]}>
            <Icon name="bell" size={22} color={ink} />
            <Text variant="titleSmall" style={[layout.fill, {color: ink}]}>
              {describePush(push, t)}
            </Text>
          </View>
        </TouchableRipple>
        <IconAction
          icon="close"
          colour={ink}
          label={t('push.dismiss')}
          onPress={() => dispatch(announcementClosed())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingRight: 4},
  message: {minHeight: touchTarget, paddingVertical: 8},
});
