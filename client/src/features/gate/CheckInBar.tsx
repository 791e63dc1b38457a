import {tagRequest} from '@covid-health/domain';
import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {UndoButton} from './UndoButtons';
import {describeStep} from './describeStep';
import type {TestRow} from './gateApi';
import type {CheckIn, CheckIns} from './useCheckIns';
import {describeError} from '../../api/describeError';
import {Button} from '../../components/ui/Button';
import {GuardedButton} from '../../components/ui/GuardedButton';
import {Notice} from '../../components/ui/Notice';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {Muted} from '../../components/ui/Text';
import {layout, touchTarget} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';
import {titleOf} from '../requests/requestLabels';

const namesOf = (checkIns: CheckIn[]): string =>
  checkIns.map(({test}) => test.personName).join(', ');

function Failures({all, take, dismissErrors}: CheckIns): ReactElement | null {
  const {t} = useTranslation();
  const failed = all.filter(({error}) => error);
  const error = failed.at(-1)?.error;
  if (!error) return null;
  const text = t('gate.failed', {names: namesOf(failed), reason: describeError(error, t)});
  return (
    <Notice live tone="error" text={text}>
      <View style={[layout.wrap, layout.spread]}>
        <GuardedButton variant="text" label={t('gate.dismiss')} onPress={dismissErrors} />
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => Promise.all(failed.map(take))}
        />
      </View>
    </Notice>
  );
}

function LeaveQuestion({unsettled}: {unsettled: CheckIn[]}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsettled.length > 0, ({data}) => setLeaving(data.action));
  if (leaving && unsettled.length === 0) setLeaving(null);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('gate.leaveTitle')}
      text={t('gate.leaveText', {names: namesOf(unsettled)})}
      keepLabel={t('gate.stay')}
      confirm={{label: t('gate.leave'), onPress: () => navigation.dispatch(leaving)}}
      onClose={() => setLeaving(null)}
    />
  );
}

interface Props {
  checkIns: CheckIns;
  onUndo: (test: TestRow) => void;
}

/** What became of this clerk's latest steps. It is always there, so it never covers a row anew. */
export function CheckInBar({checkIns, onUndo}: Props): ReactElement {
  const {all} = checkIns;
  const {t} = useTranslation();
  const dates = useDates();
  const last = all.findLast(({error}) => !error);
  const refused = all.filter(each => each.result?.refused && each !== last);

  const noticeOf = ({step, test, result}: CheckIn): ReactElement => {
    const name = titleOf(tagRequest('test', test), t);
    if (!result)
      return <Notice tone="neutral" icon="clock-outline" text={`${name}: ${t('gate.sending')}`} />;
    const isSampled = result.now.status === 'sampled';
    return (
      <Notice
        key={test.id}
        live
        tone={result.refused ? 'warning' : isSampled ? 'success' : 'info'}
        text={describeStep({...result, step, test, name}, t, dates)}
      />
    );
  };
  return (
    <>
      <Failures {...checkIns} />
      {refused.map(noticeOf)}
      {(last ?? all.length === 0) && (
        <View style={[layout.wrap, styles.last]}>
          <View style={styles.text}>{last ? noticeOf(last) : <Muted>{t('gate.idle')}</Muted>}</View>
          {last?.result && !last.result.refused && (
            <UndoButton test={last.result.now} onUndo={onUndo} />
          )}
        </View>
      )}
      <LeaveQuestion unsettled={all.filter(({result}) => !result)} />
    </>
  );
}

const styles = StyleSheet.create({
  last: {minHeight: touchTarget + 18, alignContent: 'center', justifyContent: 'flex-end'},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
});
