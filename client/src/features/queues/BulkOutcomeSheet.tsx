import {tagRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BulkOutcome} from './transitionMany';
import {isPlanned, type StaffTransition} from './transitions';
import {Button} from '../../components/ui/Button';
import {List} from '../../components/ui/List';
import {Notice} from '../../components/ui/Notice';
import {SheetContent} from '../../components/ui/Sheet';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';
import {standingOf, titleOf} from '../requests/requestLabels';
import type {Sent} from '../requests/useSendTransition';
import {PlanSummary, refusalCodeOf} from '../scheduling/PlanSummary';
import {PlanTable} from '../scheduling/PlanTable';
import {totalCount} from '../scheduling/plans';

/** With `unforeseen`, it is not what the preview had shown. */
export type ReportedOutcome = Sent<BulkOutcome> & {unforeseen: boolean};

function RefusedRow({code, row}: BulkOutcome['refused'][number]): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const reason = refusalCodeOf(code);
  if (!row || reason === 'forbidden') return <Muted>{t('problem.forbidden')}</Muted>;
  const request = tagRequest('test', row);
  const isUnwanted = reason === 'wrong_state' && row.changeRequest?.preferredDate === null;
  return (
    <View>
      <Body selectable style={layout.strong}>
        {row.ref}
      </Body>
      <Body>{titleOf(request, t)}</Body>
      <Muted>
        {t(`bulk.${isUnwanted ? 'unwanted' : reason}`, {status: standingOf(request, t, dates)})}
      </Muted>
    </View>
  );
}

interface Props {
  transition: StaffTransition;
  outcome: ReportedOutcome;
  onClose: () => void;
}

export function BulkOutcomeSheet({transition, outcome, onClose}: Props): ReactElement {
  const {changed, refused, earlier, unforeseen} = outcome;
  const {t} = useTranslation();
  const summary = (
    <View style={layout.snug}>
      {earlier && <Notice tone="warning" text={t('bulk.earlierTry')} />}
      {unforeseen && !earlier && <Notice tone="warning" text={t('plan.unforeseen')} />}
      {isPlanned(transition) ? (
        <PlanSummary plan={outcome} isMove={transition === 'move'} />
      ) : (
        <Notice
          live
          tone={refused.length === 0 ? 'success' : 'warning'}
          text={t(transition === 'decline' ? 'changeRequests.declinedMany' : 'bulk.result', {
            changed: changed.length,
            total: totalCount(outcome),
          })}
        />
      )}
      {refused.length > 0 && <Body>{t('bulk.refused', {count: refused.length})}</Body>}
    </View>
  );
  const table = <PlanTable plan={outcome} />;
  return (
    <SheetContent
      title={t(`transition.${transition}`)}
      tall={refused.length > 0}
      onClose={onClose}
      actions={<Button variant="primary" label={t('common.done')} onPress={onClose} />}>
      {refused.length === 0 ? (
        <>
          {summary}
          {table}
        </>
      ) : (
        <List
          items={refused}
          header={summary}
          renderItem={item => <RefusedRow {...item} />}
          end={table}
        />
      )}
    </SheetContent>
  );
}
