import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BulkProgress} from './bulkRun';
import {Action} from '../../components/Action';
import {FailureNotice} from '../../components/FailureNotice';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {SheetFace} from '../../components/Sheet';
import {Body, Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  title: string;
  total: number;
  progress: BulkProgress;
  onResume: () => void;
  onClose: () => void;
}

export function BulkRunSheet({title, total, progress, onResume, onClose}: Props): ReactElement {
  const {state, listed, changed, refused, failure} = progress;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const handled = changed + refused.length;
  const percent = Math.round((50 * (listed + handled)) / total);
  const summary =
    state === 'running' ? (
      <View style={layout.snug}>
        <Body>{t('bulk.progress', {handled, total})}</Body>
        <View
          role="progressbar"
          aria-label={title}
          aria-valuenow={percent}
          style={[styles.bar, {backgroundColor: colors.outlineVariant}]}>
          <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors.primary}]} />
        </View>
      </View>
    ) : (
      <View style={layout.snug}>
        <Notice
          spoken
          tone={changed === total ? 'good' : 'warning'}
          text={t('bulk.result', {changed, total})}
        />
        <FailureNotice failure={failure} />
        {refused.length > 0 && <Body>{t('bulk.refused', {count: refused.length})}</Body>}
      </View>
    );
  const reasonOf = (code: string): string =>
    code === 'wrong_state' || code === 'invalid' ? t(`bulk.${code}`) : t('problem.forbidden');
  return (
    <SheetFace
      title={title}
      tall={refused.length > 0}
      onClose={state === 'running' ? undefined : onClose}
      actions={
        <>
          {state === 'stopped' && (
            <Action look="main" label={t('bulk.resume')} onPress={onResume} />
          )}
          {state === 'finished' && (
            <Action look="main" label={t('common.done')} onPress={onClose} />
          )}
        </>
      }>
      {refused.length === 0 ? (
        summary
      ) : (
        <List
          items={refused}
          header={summary}
          renderItem={({ref, code}) => (
            <View>
              <Body selectable style={layout.strong}>
                {ref}
              </Body>
              <Muted>{reasonOf(code)}</Muted>
            </View>
          )}
        />
      )}
    </SheetFace>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
