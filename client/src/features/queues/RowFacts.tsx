import type {QueueRow, TaggedRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {changeRequestText, flagsOf} from './RowBadges';
import {RowText, rowTextStyles} from './RowText';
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
  const text = rowTextStyles(props.theme);
  const lines = stacked ? 3 : 1;
  const {ref, status} = request.record;
  const flags = flagTextsOf(props);
  const asked = askedOf(props);
  const when = whenOf(request, t, dates);
  const warnings = [...(isBreathless(request) ? [t('symptom.breathlessness')] : []), ...flags];
  return (
    <>
      <RowText style={text.title}>{titleOf(request, t)}</RowText>
      <RowText numberOfLines={lines} style={text.small}>
        <RowText>{calling ? mobile : ref}</RowText>
        {request.kind === 'test' && ` · ${asked ? when : t(`status.${status}`)}`}
      </RowText>
      <RowText numberOfLines={lines} style={asked === null ? text.small : text.asked}>
        {asked ?? when}
      </RowText>
      <RowText numberOfLines={calling ? 3 : lines} style={text.small}>
        {warnings.length > 0 && (
          <RowText style={text.warning}>{`${warnings.join(' · ')} · `}</RowText>
        )}
        <RowText>{subjectOf(request)}</RowText>
      </RowText>
    </>
  );
}

export function DeskFacts(props: Props): ReactElement {
  const {request, mobile, t, theme, dates} = props;
  const text = rowTextStyles(theme);
  const test = request.kind === 'test' ? request.record : null;
  const flags = [askedOf(props), ...flagTextsOf(props)].filter(Boolean);
  return (
    <>
      <View style={styles.column}>
        <RowText style={text.title}>{titleOf(request, t)}</RowText>
        <RowText style={text.quiet}>
          <RowText>{request.record.ref}</RowText>
          {mobile ? ` · ${mobile}` : null}
        </RowText>
      </View>
      {test && (
        <View style={styles.column}>
          <RowText style={isBreathless(request) ? text.alarming : text.plain}>
            {symptomsOf(test, t)}
          </RowText>
          <RowText style={text.quiet}>
            {t(test.contactWithPositive ? 'queue.hadContact' : 'queue.noContact')}
          </RowText>
        </View>
      )}
      <View style={styles.wideColumn}>
        <RowText numberOfLines={1} style={text.plain}>
          {whenOf(request, t, dates)}
          {flags.length > 0 && <RowText style={text.warning}>{` · ${flags.join(' · ')}`}</RowText>}
        </RowText>
        <RowText numberOfLines={1} style={text.quiet}>
          {subjectOf(request)}
        </RowText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {flex: 4},
  wideColumn: {flex: 6},
});
