import {isOpen, type QueueRow, type RequestKind} from '@covid-health/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {RowBadges} from './RowBadges';
import {stepsFrom, type Step} from './steps';
import {Action} from '../../components/Action';
import {StatusChip} from '../../components/Badge';
import {CallButton} from '../../components/Calling';
import {Card} from '../../components/Card';
import {IconAction} from '../../components/IconAction';
import {Muted} from '../../components/Words';
import {layout, touchTarget} from '../../components/layout';
import {subjectOf, symptomsOf, titleOf, whenOf} from '../../components/requestWords';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../../utils/dates';

interface Props {
  kind: RequestKind;
  row: QueueRow;
  dates: DateFormats;
  desk: boolean;
  selected: boolean;
  onToggle: (row: QueueRow) => void;
  onOpen: (row: QueueRow) => void;
  onStep: (row: QueueRow, step: Step) => void;
}

function Row({kind, row, dates, desk, selected, onToggle, onOpen, onStep}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const test = 'facility' in row ? row : null;
  const [step] = test ? stepsFrom(kind, [row.status]) : [];
  const column = desk && layout.fill;
  const actions = (
    <View style={[layout.wrap, desk ? styles.deskActions : styles.phoneActions]}>
      <CallButton phone={row.mobile} />
      {step && (
        <Action
          label={t(`step.${step}`)}
          spokenLabel={`${t(`step.${step}`)} ${row.ref}`}
          onPress={() => onStep(row, step)}
        />
      )}
    </View>
  );
  return (
    <Card
      bare
      style={selected && {borderColor: colors.primary, backgroundColor: colors.primaryContainer}}>
      <View style={[styles.row, desk && styles.deskRow]}>
        <View style={test ? styles.tick : styles.inset}>
          {test && isOpen(kind, row.status) && (
            <IconAction
              icon={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              checked={selected}
              label={t('queue.select', {ref: row.ref})}
              onPress={() => onToggle(row)}
            />
          )}
        </View>
        <TouchableRipple role="button" onPress={() => onOpen(row)} style={layout.fill}>
          <View style={[styles.facts, desk && layout.row]}>
            <View style={column}>
              <Text variant="titleSmall">{titleOf(row, t)}</Text>
              <Muted>{row.ref}</Muted>
            </View>
            {test && (
              <View style={column}>
                <Text
                  variant="bodyMedium"
                  style={
                    test.symptoms.includes('breathlessness') && [
                      layout.strong,
                      {color: colors.error},
                    ]
                  }>
                  {symptomsOf(test, t)}
                </Text>
                <Muted>
                  {t(test.contactWithPositive ? 'queue.hadContact' : 'queue.noContact')}
                </Muted>
              </View>
            )}
            <View style={column}>
              <Text variant="bodyMedium">{whenOf(row, t, dates)}</Text>
              <Muted numberOfLines={2}>{subjectOf(row)}</Muted>
            </View>
            <View style={[layout.wrap, desk && styles.deskBadges]}>
              <StatusChip status={row.status} />
              <RowBadges record={row} today={dates.today} />
            </View>
          </View>
        </TouchableRipple>
        {desk && actions}
      </View>
      {!desk && actions}
    </Card>
  );
}

export const QueueRowCard = memo(Row);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  deskRow: {alignItems: 'center'},
  tick: {width: touchTarget},
  inset: {width: 10},
  facts: {gap: 6, paddingVertical: 10, paddingLeft: 4, paddingRight: 12},
  deskBadges: {width: 130, gap: 4},
  deskActions: {width: 310, justifyContent: 'flex-end', padding: 8},
  phoneActions: {justifyContent: 'flex-end', paddingHorizontal: 10, paddingBottom: 10},
});
