import type {Status} from '@covid-health/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {layout} from './layout';
import {Icon, type IconName} from '../device/Icon';
import {useAppTheme, type Tone} from '../utils/appTheme';

interface Look {
  tone: Tone;
  icon: IconName;
}

export function Badge({tone, icon, label}: Look & {label: string}): ReactElement {
  const {ground, ink} = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: ground}]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="labelMedium" style={[layout.shrink, {color: ink}]}>
        {label}
      </Text>
    </View>
  );
}

export const statusLooks: Record<Status, Look> = {
  submitted: {tone: 'warning', icon: 'clock-outline'},
  scheduled: {tone: 'info', icon: 'calendar-check'},
  sampled: {tone: 'good', icon: 'test-tube'},
  closed: {tone: 'neutral', icon: 'check-all'},
  cancelled: {tone: 'bad', icon: 'cancel'},
  accepted: {tone: 'good', icon: 'check-circle'},
  referred: {tone: 'bad', icon: 'hospital-building'},
  completed: {tone: 'neutral', icon: 'check-all'},
  open: {tone: 'warning', icon: 'clock-outline'},
  in_progress: {tone: 'info', icon: 'comment-text'},
  resolved: {tone: 'good', icon: 'check-circle'},
};

function Chip({status}: {status: Status}): ReactElement {
  const {t} = useTranslation();
  return <Badge {...statusLooks[status]} label={t(`status.${status}`)} />;
}

export const StatusChip = memo(Chip);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
