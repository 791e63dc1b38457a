import type {QueueRow, TaggedRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {changeRequestText, flagsOf} from './RowBadges';
import {rowTextStyles} from './rowStyles';
import {PlainText, PlainView} from '../../device/list/plainViews';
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
      <PlainText style={text.title}>{titleOf(request, t)}</PlainText>
      <PlainText numberOfLines={lines} style={text.small}>
        <PlainText>{calling ? mobile : ref}</PlainText>
        {request.kind === 'test' && ` · ${asked ? when : t(`status.${status}`)}`}
      </PlainText>
      <PlainText numberOfLines={lines} style={asked === null ? text.small : text.asked}>
        {asked ?? when}
      </PlainText>
      <PlainText numberOfLines={calling ? 3 : lines} style={text.small}>
        {warnings.length > 0 && (
          <PlainText style={text.warning}>{`${warnings.join(' · ')} · `}</PlainText>
        )}
        <PlainText>{subjectOf(request)}</PlainText>
      </PlainText>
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
      <PlainView style={styles.column}>
        <PlainText style={text.title}>{titleOf(request, t)}</PlainText>
        <PlainText style={text.quiet}>
          <PlainText>{request.record.ref}</PlainText>
          {mobile ? ` · ${mobile}` : null}
        </PlainText>
      </PlainView>
      {test && (
        <PlainView style={styles.column}>
          <PlainText style={isBreathless(request) ? text.alarming : text.plain}>
            {symptomsOf(test, t)}
          </PlainText>
          <PlainText style={text.quiet}>
            {t(test.contactWithPositive ? 'queue.hadContact' : 'queue.noContact')}
          </PlainText>
        </PlainView>
      )}
      <PlainView style={styles.wideColumn}>
        <PlainText numberOfLines={1} style={text.plain}>
          {whenOf(request, t, dates)}
          {flags.length > 0 && (
            <PlainText style={text.warning}>{` · ${flags.join(' · ')}`}</PlainText>
          )}
        </PlainText>
        <PlainText numberOfLines={1} style={text.quiet}>
          {subjectOf(request)}
        </PlainText>
      </PlainView>
    </>
  );
}

const styles = StyleSheet.create({
  column: {flex: 4},
  wideColumn: {flex: 6},
});
