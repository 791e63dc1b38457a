import {isFull, type CentreDay} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import type {BadgeStyle} from '../../components/ui/Badge';

export const dayMarks = {
  full: {tone: 'warning', icon: 'account-group'},
  over: {tone: 'error', icon: 'alert'},
  closed: {tone: 'neutral', icon: 'cancel'},
} satisfies Record<string, BadgeStyle>;

export type DayMark = keyof typeof dayMarks;

type DayLoad = Pick<CentreDay, 'load' | 'capacity'> & {open?: boolean};

export function markOf(day: DayLoad): DayMark | undefined {
  if (day.open === false) return 'closed';
  if (day.load > (day.capacity ?? Infinity)) return 'over';
  return isFull(day) ? 'full' : undefined;
}

export function loadText({load, capacity}: DayLoad, t: TFunction): string {
  return capacity === null ? t('week.due', {load}) : t('week.loadOf', {load, capacity});
}
