import type {TaggedRequest} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefNumber} from './RefNumber';
import {StatusChip} from './StatusChip';
import {titleOf, whenOf} from './requestLabels';
import {Card} from '../../components/ui/Card';
import {Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';

interface Props {
  request: TaggedRequest;
  badges?: ReactNode;
  children?: ReactNode;
}

export function RequestHeadline({request, badges, children}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  return (
    <Card>
      <View style={layout.wrap}>
        <StatusChip status={request.record.status} />
        {badges}
      </View>
      <View>
        <Heading variant="titleLarge">{titleOf(request, t)}</Heading>
        <Muted>{whenOf(request, t, dates)}</Muted>
      </View>
      <RefNumber value={request.record.ref} />
      {children}
    </Card>
  );
}
