import type {Status} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, type BadgeStyle} from '../../components/ui/Badge';

export const statusStyles: Record<Status, BadgeStyle> = {
  submitted: {tone: 'warning', icon: 'clock-outline'},
  scheduled: {tone: 'info', icon: 'calendar-check'},
  sampled: {tone: 'success', icon: 'test-tube'},
  closed: {tone: 'neutral', icon: 'check-all'},
  cancelled: {tone: 'error', icon: 'cancel'},
  accepted: {tone: 'success', icon: 'check-circle'},
  referred: {tone: 'error', icon: 'hospital-building'},
  completed: {tone: 'neutral', icon: 'check-all'},
  open: {tone: 'warning', icon: 'clock-outline'},
  in_progress: {tone: 'info', icon: 'comment-text'},
  resolved: {tone: 'success', icon: 'check-circle'},
};

export function statusBadge(status: Status, t: TFunction): BadgeStyle & {label: string} {
  return {...statusStyles[status], label: t(`status.${status}`)};
}

export function StatusChip({status}: {status: Status}): ReactElement {
  const {t} = useTranslation();
  return <Badge {...statusBadge(status, t)} />;
}
