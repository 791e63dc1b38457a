import {reportCounts, reportTotals, type ReportRow} from '@covid-health/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '../../components/ui/Button';
import {layout, touchTarget, useTextWidth} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

const firstRows = 6;
const oneLineWidth = 640;
const fourColumnWidth = 330;

interface RowProps {
  name: ReactNode;
  cells: (string | number)[];
  variant?: 'header' | 'total';
}

/** On a phone the name has a line to itself, above its numbers. */
function Row({name, cells, variant}: RowProps): ReactElement {
  const {colors} = useAppTheme();
  const width = useTextWidth();
  const isHeader = variant === 'header';
  const isTotal = variant === 'total';
  const phoneCell = width >= fourColumnWidth ? styles.quarter : styles.half;
  return (
    <View
      role="row"
      style={[
        styles.row,
        {borderColor: colors.outlineVariant},
        isTotal && {backgroundColor: colors.primaryContainer},
      ]}>
      <View
        role={isHeader ? 'columnheader' : 'rowheader'}
        style={width >= oneLineWidth ? layout.fill : styles.whole}>
        {name}
      </View>
      {cells.map((cell, index) => (
        <Text
          key={reportCounts[index]}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'labelMedium' : 'bodyLarge'}
          style={[
            layout.centred,
            width >= oneLineWidth ? styles.column : phoneCell,
            isTotal && layout.strong,
          ]}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  rows: ReportRow[];
  /** Given where the rows are districts. */
  onOpen?: (district: ReportRow) => void;
}

/** The total comes first, so that it is in view however many centres there are. */
export function ReportTable({rows, onOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? rows : rows.slice(0, firstRows);
  const totals = reportTotals(rows);
  const nameOf = (row: ReportRow): ReactElement =>
    onOpen ? (
      <Pressable
        role="button"
        onPress={() => onOpen(row)}
        style={({pressed}) => [styles.link, pressed && styles.pressed]}>
        <Text variant="titleSmall" style={[layout.shrink, {color: colors.primary}]}>
          {row.name}
        </Text>
        <Icon name="chevron-right" size={20} color={colors.primary} />
      </Pressable>
    ) : (
      <Text variant="titleSmall">{row.name}</Text>
    );
  return (
    <>
      <View role="table" aria-label={t('report.title')} style={styles.table}>
        <Row
          variant="header"
          name={<Text variant="labelMedium">{t(onOpen ? 'field.district' : 'field.centre')}</Text>}
          cells={reportCounts.map(count => t(`report.${count}`))}
        />
        <Row
          variant="total"
          name={<Text variant="titleSmall">{t('report.total')}</Text>}
          cells={reportCounts.map(count => totals[count])}
        />
        {shown.map(row => (
          <Row key={row.id} name={nameOf(row)} cells={reportCounts.map(count => row[count])} />
        ))}
      </View>
      {shown.length < rows.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('report.showAll', {total: rows.length})}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: {marginHorizontal: -16},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderBottomWidth: 1,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  whole: {width: '100%'},
  column: {width: '15%'},
  quarter: {width: '25%'},
  half: {width: '50%'},
  link: {minHeight: touchTarget, flexDirection: 'row', alignItems: 'center'},
  pressed: {opacity: 0.5},
});
