import {tagRequest, type BulkResult, type RequestKind} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {changeRequestText} from './RowBadges';
import {onlyRowOf} from './selection';
import type {PendingTransition} from './transitions';
import {useRowLayout} from './useRowLayout';
import {TextField} from '../../components/form/TextField';
import type {Submission} from '../../components/form/useSubmit';
import {Button, type ButtonProps} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {SheetContent} from '../../components/ui/Sheet';
import {Body, Muted} from '../../components/ui/Text';
import {useDates} from '../clock/useDates';
import {titleOf, whenOf} from '../requests/requestLabels';
import type {TransitionInput} from '../requests/requestsApi';

export interface TransitionFormProps {
  kind: RequestKind;
  pending: PendingTransition;
  startNote: string;
  /** Why the step was not taken as asked. The form then stays only for its note. */
  refusal?: string;
  onConfirm: (input: TransitionInput, previewed?: BulkResult) => Promise<void>;
  onClose: () => void;
}

interface Props extends TransitionFormProps {
  submission: Submission;
  /** What Confirm would do. It stays in view above it. */
  outlook?: ReactNode;
  confirm?: Partial<ButtonProps>;
  needsReason?: boolean;
  noteHint?: string;
  children?: ReactNode;
}

/** What every step's form has: whom it is about, a note, and Confirm. */
export function TransitionFrame(props: Props): ReactElement {
  const {kind, pending, refusal, outlook, needsReason, onClose} = props;
  const {submit, loading, error} = props.submission;
  const {t} = useTranslation();
  const dates = useDates();
  const row = onlyRowOf(pending.selected);
  const request = row && tagRequest(kind, row);
  // In large text it would leave the form no room.
  const isPinned = useRowLayout() !== 'stacked';
  const outcome = refusal ? (
    <Notice live tone="warning" text={refusal} />
  ) : error ? (
    <ErrorNotice error={error} />
  ) : (
    isPinned && outlook
  );
  return (
    <SheetContent
      title={t(`transition.${pending.transition}`)}
      onClose={loading ? undefined : onClose}
      actions={
        <>
          {outcome && <View style={styles.outcome}>{outcome}</View>}
          {refusal ? (
            <Button variant="primary" label={t('common.back')} onPress={onClose} />
          ) : (
            <Button
              variant="primary"
              label={t('common.confirm')}
              loading={loading}
              onPress={submit}
              {...props.confirm}
            />
          )}
        </>
      }>
      <View>
        <Body>
          {request
            ? `${titleOf(request, t)} · ${request.record.ref}`
            : t('bulk.subject', {count: pending.selected.size})}
        </Body>
        {request?.kind === 'test' && (
          <Muted>
            {[whenOf(request, t, dates), changeRequestText(request.record, t, dates)]
              .filter(Boolean)
              .join(' · ')}
          </Muted>
        )}
      </View>
      {!isPinned && !refusal && !error && outlook}
      {!refusal && props.children}
      <TextField
        name="note"
        label={t(needsReason ? 'queue.reason' : 'queue.note')}
        hint={refusal ? t('queue.noteKept') : (props.noteHint ?? t('queue.noteHint'))}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  outcome: {width: '100%', paddingTop: 8},
});
