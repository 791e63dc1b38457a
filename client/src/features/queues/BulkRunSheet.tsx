import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BulkProgress} from './bulkRun';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {List} from '../../components/ui/List';
import {Notice} from '../../components/ui/Notice';
import {SheetContent} from '../../components/ui/Sheet';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  title: string;
  total: number;
  progress: BulkProgress;
  onResume: () => void;
  onClose: () => void;
}

export function BulkRunSheet({title, total, progress, onResume, onClose}: Props): ReactElement {
  const {state, listed, changed, refused, error} = progress;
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
          live
          tone={changed === total ? 'success' : 'warning'}
          text={t('bulk.result', {changed, total})}
        />
        <ErrorNotice error={error} />
        {refused.length > 0 && <Body>{t('bulk.refused', {count: refused.length})}</Body>}
      </View>
    );
  const reasonOf = (code: string): string =>
    code === 'wrong_state' || code === 'invalid' ? t(`bulk.${code}`) : t('problem.forbidden');
  return (
    <SheetContent
      title={title}
      tall={refused.length > 0}
      onClose={state === 'running' ? undefined : onClose}
      actions={
        <>
          {state === 'stopped' && (
            <Button variant="primary" label={t('bulk.resume')} onPress={onResume} />
          )}
          {state === 'finished' && (
            <Button variant="primary" label={t('common.done')} onPress={onClose} />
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
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: 4},
});
