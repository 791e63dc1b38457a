import {testWarningOf, type Day, type Registration, type TimelineEntry} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RefNumber} from './RefNumber';
import {StatusChip} from './StatusChip';
import {TestNotices} from './TestNotices';
import {titleOf} from './requestLabels';
import {Card} from '../../components/ui/Card';
import {Body, Muted} from '../../components/ui/Text';
import {gutter, layout} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import {useDates} from '../clock/useDates';

interface Props {
  test: Registration;
  day: Day;
  entries: readonly TimelineEntry[];
}

/** What is shown at the centre's gate. */
export function TestPass({test, day, entries}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const dates = useDates();
  const warning = testWarningOf(test, dates.today);
  // Only a pass that will be honoured at the gate looks like one.
  const band = warning ? tones.neutral : {background: colors.primary, foreground: colors.onPrimary};
  const foreground = {color: band.foreground};
  const askedAgain = entries.some(({kind}) => kind === 'change_request');
  return (
    <Card bare style={layout.clipped}>
      <View style={[styles.part, {backgroundColor: band.background}]}>
        <Text variant="titleSmall" style={foreground}>
          {t(warning ? 'pass.dayPassed' : 'pass.day')}
        </Text>
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={1.8}
          style={[layout.strong, foreground]}>
          {dates.day(day)}
        </Text>
        {day !== test.preferredDate && !askedAgain && (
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
        {!warning && <Muted>{t('pass.show')}</Muted>}
        <TestNotices test={test} entries={entries} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: {padding: gutter, gap: 2},
});
