import type {RequestDetail} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {changeRequestText} from './RowBadges';
import {TransitionButtons} from './TransitionButtons';
import {changeRequestAnswers, type StaffTransition} from './transitions';
import {useMarkTold} from './useMarkTold';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {Body} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useDates} from '../clock/useDates';

interface Props {
  test: RequestDetail<'test'>;
  onTransition: (transition: StaffTransition) => void;
}

/** What the resident is waiting on staff for: an answer to their request, or a phone call. */
export function TestNeeds({test, onTransition}: Props): ReactElement {
  const {t} = useTranslation();
  const markTold = useMarkTold();
  const asked = changeRequestText(test, t, useDates());
  const note = test.timeline.findLast(({kind}) => kind === 'change_request')?.note;
  return (
    <>
      {asked && (
        <Notice tone="warning" icon="calendar-edit" text={asked}>
          {note ? <Body>{t('changeRequests.note', {note})}</Body> : null}
          <View style={layout.wrap}>
            <TransitionButtons transitions={changeRequestAnswers} onTransition={onTransition} />
          </View>
        </Notice>
      )}
      {test.userId === null && <Notice tone="neutral" text={t('walkIn.noAccount')} />}
      {!test.told && (
        <Notice tone="warning" icon="phone" text={t('untold.hint')}>
          <View style={layout.wrap}>
            <Button icon="check" label={t('transition.told')} onPress={() => markTold(test)} />
          </View>
        </Notice>
      )}
    </>
  );
}
