import type {TestTasks} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Notice} from '../../components/ui/Notice';
import {layout} from '../../components/ui/layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme, type Tone} from '../../utils/appTheme';
import {useAppNavigation} from '../navigation/routes';

const tiles = [
  {task: 'toSchedule', tone: 'info', icon: 'calendar-check'},
  {task: 'changeRequested', tone: 'warning', icon: 'calendar-edit'},
  {task: 'overdue', tone: 'error', icon: 'alert'},
  {task: 'untold', tone: 'warning', icon: 'phone'},
] as const satisfies {task: keyof TestTasks; tone: Tone; icon: IconName}[];

/** A tile keeps its place when it is at zero, so that a hand can learn where each is. */
export function Tasks({tasks}: {tasks: TestTasks}): ReactElement {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const {navigate} = useAppNavigation();
  const quiet = {background: colors.surface, foreground: colors.onSurfaceVariant};
  return (
    <View style={styles.tasks}>
      {tasks.displaced > 0 && (
        <Notice tone="error" icon="alert" text={t('displaced.total', {count: tasks.displaced})}>
          <View style={layout.wrap}>
            <Button label={t('tasks.displaced')} onPress={() => navigate('Displaced')} />
          </View>
        </Notice>
      )}
      <View style={[styles.tasks, styles.tiles]}>
        {tiles.map(({task, tone, icon}) => {
          const {background, foreground: color} = tasks[task] > 0 ? tones[tone] : quiet;
          return (
            <Card
              key={task}
              style={[styles.tile, {backgroundColor: background}]}
              onPress={() =>
                navigate('Queue', {kind: 'test', ...(task !== 'toSchedule' && {only: task})})
              }>
              <View style={[layout.wrap, layout.spread]}>
                <Text variant="headlineMedium" style={[layout.strong, {color}]}>
                  {tasks[task]}
                </Text>
                <Icon name={tasks[task] > 0 ? icon : 'check'} size={24} color={color} />
              </View>
              <Text variant="titleSmall" style={{color}}>
                {t(`tasks.${task}`)}
              </Text>
            </Card>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tasks: {gap: 10},
  tiles: {flexDirection: 'row', flexWrap: 'wrap'},
  tile: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
});
