import type {RequestRecord} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {StatusChip} from './Badge';
import {Card} from './Card';
import {Heading, Muted} from './Words';
import {layout} from './layout';
import {titleOf, whenOf} from './requestWords';
import {useDates} from '../utils/dates';

export function Reference({reference}: {reference: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <Muted>{t('request.reference')}</Muted>
      <Text selectable variant="headlineMedium" style={layout.strong}>
        {reference}
      </Text>
    </View>
  );
}

interface Props {
  record: RequestRecord;
  badges?: ReactNode;
  children?: ReactNode;
}

export function RequestHeadline({record, badges, children}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  return (
    <Card>
      <View style={layout.wrap}>
        <StatusChip status={record.status} />
        {badges}
      </View>
      <View>
        <Heading variant="titleLarge">{titleOf(record, t)}</Heading>
        <Muted>{whenOf(record, t, dates)}</Muted>
      </View>
      <Reference reference={record.ref} />
      {children}
    </Card>
  );
}
