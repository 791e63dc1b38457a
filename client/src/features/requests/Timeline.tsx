import type {TimelineEntry} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {describeEntry} from './describeEntry';
import {Card} from '../../components/ui/Card';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme, type Tone} from '../../utils/appTheme';
import {useDates} from '../clock/useDates';

interface ItemProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  note?: string | null;
  last: boolean;
}

function TimelineItem({tone, icon, title, detail, note, last}: ItemProps): ReactElement {
  const {colors, tones} = useAppTheme();
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.dot, {backgroundColor: tones[tone].background}]}>
          <Icon name={icon} size={18} color={tones[tone].foreground} />
        </View>
        {!last && <View style={[styles.line, {backgroundColor: colors.outlineVariant}]} />}
      </View>
      <View style={[layout.fill, styles.text, last && styles.lastText]}>
        <Text variant="titleSmall">{title}</Text>
        {detail ? <Muted>{detail}</Muted> : null}
        {note ? <Body selectable>{note}</Body> : null}
      </View>
    </View>
  );
}

interface Props {
  entries: readonly TimelineEntry[];
  /** What the citizen can expect now. */
  next?: {title: string; text: string};
}

export function Timeline({entries, next}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();

  const authorOf = ({byRole, byName}: TimelineEntry): string =>
    [byName, t(`timeline.by.${byRole ?? 'clock'}`)].filter(Boolean).join(', ');
  return (
    <Card>
      <Heading>{t('timeline.title')}</Heading>
      <View role="list">
        {entries.map((entry, index) => (
          <TimelineItem
            key={index}
            {...describeEntry(entry, t)}
            detail={`${dates.instant(entry.at)} · ${authorOf(entry)}`}
            note={entry.note}
            last={!next && index === entries.length - 1}
          />
        ))}
        {next && (
          <TimelineItem
            tone="neutral"
            icon="circle-outline"
            title={next.title}
            detail={next.text}
            last
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: 12},
  rail: {alignItems: 'center'},
  dot: {width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center'},
  line: {flex: 1, width: 2},
  text: {paddingTop: 4, paddingBottom: 18, gap: 2},
  lastText: {paddingBottom: 0},
});
