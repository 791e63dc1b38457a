import {needsPlaceAt, tagRequest, type Gate} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TestRow} from './gateApi';
import {Button} from '../../components/ui/Button';
import {GuardedButton} from '../../components/ui/GuardedButton';
import {Notice} from '../../components/ui/Notice';
import {Sheet} from '../../components/ui/Sheet';
import {Body, Heading} from '../../components/ui/Text';
import {useDates} from '../clock/useDates';
import {titleOf} from '../requests/requestLabels';

interface Props {
  test: TestRow;
  gate: Gate;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asked before sampling anyone who is not due at this centre today. */
export function SampleQuestion({test, gate, onConfirm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const booking = {day: dates.day(test.slotDate ?? test.preferredDate), centre: test.facility.name};
  return (
    <Sheet
      title={t('gate.askTitle')}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('common.no')} onPress={onClose} />
          <GuardedButton
            variant="primary"
            label={t('gate.askYes')}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </>
      }>
      <View>
        <Heading>{titleOf(tagRequest('test', test), t)}</Heading>
        <Body>{test.ref}</Body>
      </View>
      <Notice tone="warning" text={t(test.slotDate ? 'gate.askDue' : 'gate.askNoDay', booking)} />
      {needsPlaceAt(test, gate) && <Body>{t('gate.askMoves')}</Body>}
    </Sheet>
  );
}
