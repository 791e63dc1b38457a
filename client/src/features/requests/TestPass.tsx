import {isOverdue, type Day, type Registration} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {StatusChip} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Reference} from '../../components/RequestHeadline';
import {Body, Muted} from '../../components/Words';
import {gutter, layout} from '../../components/layout';
import {titleOf} from '../../components/requestWords';
import {useAppTheme} from '../../utils/appTheme';
import {useDates} from '../../utils/dates';

/** What is shown at the centre's gate. */
export function TestPass({test, day}: {test: Registration; day: Day}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dates = useDates();
  const ink = {color: colors.onPrimary};
  return (
    <Card bare style={layout.clipped}>
      <View style={[styles.part, {backgroundColor: colors.primary}]}>
        <Text variant="titleSmall" style={ink}>
          {t('pass.day')}
        </Text>
        <Text variant="headlineMedium" maxFontSizeMultiplier={1.8} style={[layout.strong, ink]}>
          {dates.day(day)}
        </Text>
        {day !== test.preferredDate && (
          <Text variant="bodyMedium" style={ink}>
            {t('pass.differs', {day: dates.day(test.preferredDate)})}
          </Text>
        )}
      </View>
      <View style={[styles.part, layout.snug]}>
        <Reference reference={test.ref} />
        <View style={[layout.wrap, layout.spread]}>
          <Body style={layout.shrink}>{titleOf(test, t)}</Body>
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
