import {bulkLimit, type Status} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {TransitionButtons} from './TransitionButtons';
import {rowsOf} from './selection';
import {changeRequestAnswers, transitionsFrom, type StaffTransition} from './transitions';
import type {SelectionState} from './useSelection';
import {IconButton} from '../../components/ui/IconButton';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

interface Props {
  selection: SelectionState;
  /** Those that the queue holds, for when the selected rows are not all loaded. */
  statuses: readonly Status[];
  /** The queue holds only requests for a change. */
  answering: boolean;
  onTransition: (transition: StaffTransition) => void;
}

export function SelectionBar({selection, statuses, answering, onTransition}: Props): ReactElement {
  const {selected, more, clear} = selection;
  const {t} = useTranslation();
  const selectedStatuses = rowsOf(selected)?.map(({status}) => status) ?? statuses;
  return (
    <View style={[layout.wrap, styles.bar]}>
      <View style={[layout.wrap, styles.count]}>
        <IconButton icon="close" label={t('queue.clearSelection')} onPress={clear} />
        <Text variant="titleSmall">{t('queue.selected', {selected: selected.size})}</Text>
        {more && <Muted style={layout.shrink}>{t('queue.oldestOnly', {bulkLimit})}</Muted>}
      </View>
      <TransitionButtons
        transitions={
          answering ? [...changeRequestAnswers, 'move'] : transitionsFrom('test', selectedStatuses)
        }
        onTransition={onTransition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'flex-end'},
  count: {flexGrow: 1, flexShrink: 1},
});
