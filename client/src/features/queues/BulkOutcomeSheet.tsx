import {tagRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BulkOutcome} from './transitionMany';
import {Button} from '../../components/ui/Button';
import {List} from '../../components/ui/List';
import {Notice} from '../../components/ui/Notice';
import {SheetContent} from '../../components/ui/Sheet';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';
import {standingOf, titleOf} from '../requests/requestLabels';
import type {Sent} from '../requests/useSendTransition';

function RefusedRow({code, row}: BulkOutcome['refused'][number]): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  if (!row) return <Muted>{t('problem.forbidden')}</Muted>;
  const request = tagRequest('test', row);
  return (
    <View>
      <Body selectable style={layout.strong}>
        {row.ref}
      </Body>
      <Body>{titleOf(request, t)}</Body>
      <Muted>
        {code === 'wrong_state' || code === 'invalid'
          ? t(`bulk.${code}`, {status: standingOf(request, t, dates)})
          : t('problem.forbidden')}
      </Muted>
    </View>
  );
}

interface Props {
  title: string;
  outcome: Sent<BulkOutcome>;
  onClose: () => void;
}

export function BulkOutcomeSheet({title, outcome, onClose}: Props): ReactElement {
  const {changed, refused, earlier} = outcome;
  const {t} = useTranslation();
  const summary = (
    <View style={layout.snug}>
      {earlier && <Notice tone="warning" text={t('bulk.earlierTry')} />}
      <Notice
        live
        tone={refused.length === 0 ? 'success' : 'warning'}
        text={t('bulk.result', {changed: changed.length, total: changed.length + refused.length})}
      />
      {refused.length > 0 && <Body>{t('bulk.refused', {count: refused.length})}</Body>}
    </View>
  );
  return (
    <SheetContent
      title={title}
      tall={refused.length > 0}
      onClose={onClose}
      actions={<Button variant="primary" label={t('common.done')} onPress={onClose} />}>
      {refused.length === 0 ? (
        summary
      ) : (
        <List items={refused} header={summary} renderItem={item => <RefusedRow {...item} />} />
      )}
    </SheetContent>
  );
}
