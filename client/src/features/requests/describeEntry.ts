import type {Status, TimelineEntry} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import {statusStyles} from './StatusChip';
import type {BadgeStyle} from '../../components/ui/Badge';
import {formatDay} from '../../utils/dates';

export function describeEntry(entry: TimelineEntry, t: TFunction): BadgeStyle & {title: string} {
  const {kind, from, to, slotDate, centreName: centre} = entry;
  const day = slotDate && formatDay(slotDate, t);
  if (kind === 'reply') return {tone: 'neutral', icon: 'comment-text', title: t('timeline.reply')};
  if (kind === 'correction') {
    const title = centre ? t('timeline.correctedCentre', {centre}) : t('timeline.corrected');
    return {tone: 'neutral', icon: 'pencil', title};
  }
  if (kind === 'change_request') {
    const title = day ? t('timeline.askedForDay', {day}) : t('timeline.notNeeded');
    return {tone: 'warning', icon: 'calendar-edit', title};
  }
  if (from === to) {
    if (!centre) return {tone: 'info', icon: 'calendar-edit', title: t('timeline.moved', {day})};
    const title = day
      ? t('timeline.movedBoth', {centre, day})
      : t('timeline.movedCentre', {centre});
    return {tone: 'info', icon: 'map-marker', title};
  }

  const status = to as Status;
  const style = statusStyles[status];
  if (from === null) return {...style, title: t('status.submitted')};
  if (status === 'open') return {...style, title: t('timeline.reopened')};
  if (status !== 'scheduled') return {...style, title: t(`status.${status}`)};
  if (from === 'sampled') return {...style, title: t('timeline.undone', {day})};
  return {
    ...style,
    title: centre ? t('timeline.scheduledAt', {day, centre}) : t('timeline.scheduled', {day}),
  };
}
