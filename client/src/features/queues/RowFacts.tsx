import type {QueueRow, TaggedRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {changeRequestText, flagsOf} from './RowBadges';
import {layout} from '../../components/ui/layout';
import type {AppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {subjectOf, symptomsOf, titleOf, whenOf} from '../requests/requestLabels';

interface Props extends Pick<QueueRow, 'mobile'> {
  request: TaggedRequest;
  t: TFunction;
  theme: AppTheme;
  dates: DateFormats;
  stacked: boolean;
  /** The officer is phoning down the list. */
  calling?: boolean;
}

function isBreathless({kind, record}: TaggedRequest): boolean {
  return kind === 'test' && record.symptoms.includes('breathlessness');
}

function flagTextsOf({request, t, dates, calling}: Props): string[] {
  const flags = flagsOf(request, dates.today).filter(flag => !(calling && flag === 'untold'));
  return flags.map(flag => t(`queue.${flag}`));
}

function askedOf({request, t, dates}: Props): string | null {
  return request.kind === 'test' ? changeRequestText(request.record, t, dates) : null;
}

/**
 * In a compact row only the name wraps, so that a change never alters the row's height. A caller
 * must read out the whole centre, though.
 */
export function PhoneFacts(props: Props): ReactElement {
  const {request, mobile, t, dates, stacked, calling} = props;
  const {colors, fonts} = props.theme;
  const lines = stacked ? 3 : 1;
  const {ref, status} = request.record;
  const flags = flagTextsOf(props);
  const asked = askedOf(props);
  const when = whenOf(request, t, dates);
  const warnings = [...(isBreathless(request) ? [t('symptom.breathlessness')] : []), ...flags];
  const quiet = [fonts.bodySmall, {color: colors.onSurfaceVariant}];
  return (
    <>
      <Text style={[fonts.titleSmall, {color: colors.onSurface}]}>{titleOf(request, t)}</Text>
      <Text numberOfLines={lines} style={quiet}>
        <Text>{calling ? mobile : ref}</Text>
        {request.kind === 'test' && ` · ${asked ? when : t(`status.${status}`)}`}
      </Text>
      <Text
        numberOfLines={lines}
        style={[quiet, asked !== null && [layout.strong, {color: colors.primary}]]}>
        {asked ?? when}
      </Text>
      <Text numberOfLines={calling ? 3 : lines} style={quiet}>
        {warnings.length > 0 && (
          <Text style={[layout.strong, {color: colors.error}]}>{`${warnings.join(' · ')} · `}</Text>
        )}
        <Text>{subjectOf(request)}</Text>
      </Text>
    </>
  );
}

export function DeskFacts(props: Props): ReactElement {
  const {request, mobile, t, theme, dates} = props;
  const {colors, fonts} = theme;
  const test = request.kind === 'test' ? request.record : null;
  const flags = [askedOf(props), ...flagTextsOf(props)].filter(Boolean);
  const plain = [fonts.bodyMedium, {color: colors.onSurface}];
  const quiet = [fonts.bodyMedium, {color: colors.onSurfaceVariant}];
  const warning = [layout.strong, {color: colors.error}];
  return (
    <>
      <View style={styles.column}>
        <Text style={[fonts.titleSmall, {color: colors.onSurface}]}>{titleOf(request, t)}</Text>
        <Text style={quiet}>
          <Text>{request.record.ref}</Text>
          {mobile ? ` · ${mobile}` : null}
        </Text>
      </View>
      {test && (
        <View style={styles.column}>
          <Text style={[plain, isBreathless(request) && warning]}>{symptomsOf(test, t)}</Text>
          <Text style={quiet}>
            {t(test.contactWithPositive ? 'queue.hadContact' : 'queue.noContact')}
          </Text>
        </View>
      )}
      <View style={styles.wideColumn}>
        <Text numberOfLines={1} style={plain}>
          {whenOf(request, t, dates)}
          {flags.length > 0 && <Text style={warning}>{` · ${flags.join(' · ')}`}</Text>}
        </Text>
        <Text numberOfLines={1} style={quiet}>
          {subjectOf(request)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {flex: 4},
  wideColumn: {flex: 6},
});
