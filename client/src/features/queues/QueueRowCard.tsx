import {isOpen, tagRequest, type QueueRow, type RequestKind} from '@covid-health/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {RowBadges} from './RowBadges';
import {transitionsFrom, type StaffTransition} from './transitions';
import {Button} from '../../components/ui/Button';
import {CallButton} from '../../components/ui/CallButton';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {Muted} from '../../components/ui/Text';
import {layout, touchTarget} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import type {DateFormats} from '../clock/useDates';
import {StatusChip} from '../requests/StatusChip';
import {subjectOf, symptomsOf, titleOf, whenOf} from '../requests/requestLabels';

interface Props {
  kind: RequestKind;
  row: QueueRow;
  dates: DateFormats;
  desk: boolean;
  selected: boolean;
  onToggle: (row: QueueRow) => void;
  onOpen: (row: QueueRow) => void;
  onTransition: (row: QueueRow, transition: StaffTransition) => void;
}

function Row({
  kind,
  row,
  dates,
  desk,
  selected,
  onToggle,
  onOpen,
  onTransition,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const request = tagRequest(kind, row);
  const test = request.kind === 'test' ? request.record : null;
  const [transition] = test ? transitionsFrom(kind, [row.status]) : [];
  const column = desk && layout.fill;
  const actions = (
    <View style={[layout.wrap, desk ? styles.deskActions : styles.phoneActions]}>
      <CallButton phone={row.mobile} />
      {transition && (
        <Button
          label={t(`transition.${transition}`)}
          accessibilityLabel={`${t(`transition.${transition}`)} ${row.ref}`}
          onPress={() => onTransition(row, transition)}
        />
      )}
    </View>
  );
  return (
    <Card
      bare
      style={selected && {borderColor: colors.primary, backgroundColor: colors.primaryContainer}}>
      <View style={[styles.row, desk && styles.deskRow]}>
        <View style={test ? styles.checkbox : styles.inset}>
          {test && isOpen(kind, row.status) && (
            <IconButton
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
              <Text variant="titleSmall">{titleOf(request, t)}</Text>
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
              <Text variant="bodyMedium">{whenOf(request, t, dates)}</Text>
              <Muted numberOfLines={2}>{subjectOf(request)}</Muted>
            </View>
            <View style={[layout.wrap, desk && styles.deskBadges]}>
              <StatusChip status={row.status} />
              <RowBadges request={request} today={dates.today} />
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
  checkbox: {width: touchTarget},
  inset: {width: 10},
  facts: {gap: 6, paddingVertical: 10, paddingLeft: 4, paddingRight: 12},
  deskBadges: {width: 130, gap: 4},
  deskActions: {width: 310, justifyContent: 'flex-end', padding: 8},
  phoneActions: {justifyContent: 'flex-end', paddingHorizontal: 10, paddingBottom: 10},
});
