import type {BulkResult} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {markOf} from './dayLoad';
import {changedCount, totalCount} from './plans';
import {Notice} from '../../components/ui/Notice';
import {Body} from '../../components/ui/Text';
import {useDates} from '../clock/useDates';

const refusalCodes = ['day_full', 'centre_closed', 'invalid', 'wrong_state'] as const;

export type RefusalCode = (typeof refusalCodes)[number] | 'forbidden';

export function refusalCodeOf(code: string): RefusalCode {
  return refusalCodes.find(known => known === code) ?? 'forbidden';
}

interface Props {
  plan: BulkResult;
  /** It has not been done yet. */
  isPreview?: boolean;
  /** These tests had a day, so theirs changes rather than differs from the one they asked for. */
  isMove: boolean;
}

/** What a plan comes to, in a few lines. After it is done, the refused are named elsewhere. */
export function PlanSummary({plan, isPreview, isMove}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const {otherDay, kept, withoutDay, cancelled, loads} = plan;
  const over = loads.filter(day => markOf(day) === 'over').length;
  const codes = isPreview ? plan.refused.map(({code}) => refusalCodeOf(code)) : [];
  const counts = [
    [isMove ? 'newDay' : 'otherDay', otherDay],
    ['kept', kept],
    ['withoutDay', withoutDay],
    ['cancelled', cancelled],
    ['over', over],
    ...[...new Set(codes)].map(code => [code, codes.filter(each => each === code).length] as const),
  ] as const;
  const [firstDay, ...laterDays] = [...new Set(plan.days.map(({slotDate}) => slotDate))]
    .sort()
    .map(day => dates.day(day));
  const lastDay = laterDays.at(-1);
  const lines = [
    ...(firstDay
      ? [lastDay ? t('plan.between', {firstDay, lastDay}) : t('plan.on', {day: firstDay})]
      : []),
    ...counts
      .filter(([, number]) => number > 0)
      .map(([name, number]) => t(`plan.count.${name}`, {number})),
  ];
  const needsCare = plan.refused.length > 0 || over > 0 || (otherDay > 0 && !isMove);
  const calmTone = isPreview ? 'info' : 'success';
  return (
    <Notice
      live
      tone={needsCare ? 'warning' : calmTone}
      text={t(isPreview ? 'plan.willChange' : 'bulk.result', {
        changed: changedCount(plan),
        total: totalCount(plan),
      })}>
      {lines.length > 0 && (
        <View>
          {lines.map(line => (
            <Body key={line} variant="bodyMedium">
              {line}
            </Body>
          ))}
        </View>
      )}
    </Notice>
  );
}
