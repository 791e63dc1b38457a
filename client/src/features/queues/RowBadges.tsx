import {isOverdue, type TaggedRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, type BadgeStyle} from '../../components/ui/Badge';

const flagStyles = {
  overdue: {tone: 'error', icon: 'alert'},
  centreInactive: {tone: 'neutral', icon: 'cancel'},
  needsReview: {tone: 'error', icon: 'alert'},
} satisfies Record<string, BadgeStyle>;

type Flag = keyof typeof flagStyles;

/** What staff should notice about a request, beside its status. */
export function flagsOf({kind, record}: TaggedRequest, today: string): Flag[] {
  const raised: Record<Flag, boolean> = {
    overdue: kind === 'test' && isOverdue(record, today),
    centreInactive: kind === 'test' && !record.facility.active,
    needsReview: kind === 'declaration' && record.needsReview,
  };
  return (Object.keys(raised) as Flag[]).filter(flag => raised[flag]);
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
