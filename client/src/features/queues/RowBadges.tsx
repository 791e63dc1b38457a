import {
  isCentreClosedFor,
  isOverdue,
  waitingStatuses,
  type Registration,
  type TaggedRequest,
} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, type BadgeStyle} from '../../components/ui/Badge';
import type {DateFormats} from '../clock/useDates';

const flagStyles = {
  overdue: {tone: 'error', icon: 'alert'},
  centreInactive: {tone: 'neutral', icon: 'cancel'},
  untold: {tone: 'warning', icon: 'phone'},
  needsReview: {tone: 'error', icon: 'alert'},
  awaitsAnswer: {tone: 'warning', icon: 'comment-text'},
} satisfies Record<string, BadgeStyle>;

type Flag = keyof typeof flagStyles;

export function isUntold(record: object): boolean {
  return 'told' in record && !record.told;
}

/** What staff should notice about a request, beside its status. */
export function flagsOf({kind, record}: TaggedRequest, today: string): Flag[] {
  const raised: Record<Flag, boolean> = {
    overdue: kind === 'test' && isOverdue(record, today),
    centreInactive:
      kind === 'test' &&
      waitingStatuses.includes(record.status) &&
      isCentreClosedFor(record, record.facility, today),
    untold: isUntold(record),
    needsReview: kind === 'declaration' && record.needsReview && record.status !== 'completed',
    awaitsAnswer: 'awaitsAnswer' in record && record.awaitsAnswer === true,
  };
  return (Object.keys(raised) as Flag[]).filter(flag => raised[flag]);
}

export function changeRequestText(
  {changeRequest}: Registration,
  t: TFunction,
  dates: DateFormats,
): string | null {
  if (!changeRequest) return null;
  const {preferredDate} = changeRequest;
  return preferredDate
    ? t('changeRequests.forDay', {day: dates.day(preferredDate)})
    : t('changeRequests.notNeeded');
}

interface Props {
  request: TaggedRequest;
  today: string;
}

export function RowBadges({request, today}: Props): ReactElement[] {
  const {t} = useTranslation();
  return flagsOf(request, today).map(flag => (
    <Badge key={flag} {...flagStyles[flag]} label={t(`queue.${flag}`)} />
  ));
}
