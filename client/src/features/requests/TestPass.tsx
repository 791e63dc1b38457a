import {isOverdue, type Day, type Registration} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RefNumber} from './RefNumber';
import {StatusChip} from './StatusChip';
import {titleOf} from './requestLabels';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {Body, Muted} from '../../components/ui/Text';
import {gutter, layout} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import {useDates} from '../clock/useDates';

/** What is shown at the centre's gate. */
export function TestPass({test, day}: {test: Registration; day: Day}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dates = useDates();
  const foreground = {color: colors.onPrimary};
  return (
    <Card bare style={layout.clipped}>
      <View style={[styles.part, {backgroundColor: colors.primary}]}>
        <Text variant="titleSmall" style={foreground}>
          {t('pass.day')}
        </Text>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={1.8}
          style={[layout.strong, foreground]}>
          {dates.day(day)}
        </Text>
        {day !== test.preferredDate && (
          <Text variant="bodyMedium" style={foreground}>
            {t('pass.differs', {day: dates.day(test.preferredDate)})}
          </Text>
        )}
      </View>
      <View style={[styles.part, layout.snug]}>
        <RefNumber value={test.ref} />
        <View style={[layout.wrap, layout.spread]}>
          <Body style={layout.shrink}>{titleOf({kind: 'test', record: test}, t)}</Body>
          <StatusChip status={test.status} />
        </View>
        {isOverdue(test, dates.today) ? (
          <Notice tone="warning" text={t('pass.missed')} />
        ) : (
          <Muted>{t('pass.show')}</Muted>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: {padding: gutter, gap: 2},
});
