import {ageInUnits, bedFreshness, type BedCount} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Badge} from '../../components/ui/Badge';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useNow} from '../clock/useClock';

export function BedFreshness({beds}: {beds: readonly BedCount[]}): ReactElement | null {
  const {t} = useTranslation();
  const freshness = bedFreshness(beds, useNow());
  if (!freshness) return null;
  const {unit, count} = ageInUnits(freshness.minutes);
  return (
    <View style={layout.wrap}>
      <Muted>{t(`beds.updated.${unit}`, {age: count})}</Muted>
      {freshness.stale && <Badge tone="warning" icon="clock-outline" label={t('beds.stale')} />}
    </View>
  );
}

export function BedSummary({beds}: {beds: readonly BedCount[]}): ReactElement | null {
  const {t} = useTranslation();
  if (beds.length === 0) return null;
  const counts = beds.map(({bedType, free}) => `${t(`bedType.${bedType}`)}\u00a0${free}`);
  return (
    <>
      <Text variant="titleSmall">{t('beds.freeList', {counts: counts.join(' · ')})}</Text>
      <BedFreshness beds={beds} />
    </>
  );
}
