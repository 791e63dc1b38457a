import {withCodeAt, registrationInputOn} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {AllowanceNotice} from './AllowanceNotice';
import {HealthSection} from './HealthSection';
import {PersonSection} from './PersonSection';
import {Prefill} from './Prefill';
import {VisitSection} from './VisitSection';
import {blankRegistration} from './registrationValues';
import {FormSection} from '../../components/FormSection';
import {RequestForm} from '../../components/RequestForm';
import {useRequestForm} from '../../components/useRequestForm';
import {selectTestCentres} from '../../utils/facilitiesSlice';
import {selectMyTests} from '../../utils/myRequestsSlice';
import {selectSyncedAt} from '../../utils/referenceSlice';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import type {SharedState} from '../../utils/thunks';
import {useToday} from '../../utils/useClock';
import {useSync} from '../../utils/useSync';

const perishable = ['onsetDate', 'facilityId', 'preferredDate'] as const;

export function RegisterScreen({route}: ScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const centres = useSelector(selectTestCentres);
  const centresKnown = useSelector((state: SharedState) => !!selectSyncedAt(state, 'facilities'));
  const schema = useMemo(
    () =>
      registrationInputOn(today).refine(
        ({facilityId}) => !centresKnown || centres.some(({id}) => id === facilityId),
        withCodeAt('facilityId', 'centre_unavailable'),
      ),
    [today, centres, centresKnown],
  );
  const blank = blankRegistration(useSelector(selectUser), useSelector(selectMyTests));
  const draft = useRequestForm({kind: 'test', name: 'test', schema, blank, perishable});
  useSync('facilities');
  useSync('contacts');
  return (
    <RequestForm draft={draft}>
      <AllowanceNotice />
      <FormSection title={t('register.person')}>
        <PersonSection />
      </FormSection>
      <FormSection title={t('register.health')}>
        <HealthSection />
      </FormSection>
      <FormSection title={t('register.visit')}>
        <VisitSection />
      </FormSection>
      <Prefill {...route.params} hasDraft={draft.resumed} />
    </RequestForm>
  );
}
