import {isOpen, withCodeAt, registrationInputOn} from '@covid-health/domain';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AllowanceNotice} from './AllowanceNotice';
import {HealthSection} from './HealthSection';
import {PersonSection} from './PersonSection';
import {Prefill} from './Prefill';
import {VisitSection} from './VisitSection';
import {emptyRegistration} from './registrationValues';
import {FormSection} from '../../components/form/FormSection';
import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {selectTestCentres} from '../facilities/facilitiesSlice';
import type {ScreenProps} from '../navigation/routes';
import {selectSyncedAt} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';
import {RequestForm} from '../requests/RequestForm';
import {selectMyTests} from '../requests/myRequestsSlice';
import {useRequestForm} from '../requests/useRequestForm';
import {selectUser} from '../session/sessionSlice';

const timeSensitiveFields = ['onsetDate', 'facilityId', 'preferredDate'] as const;

export function RegisterScreen({route}: ScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const centres = useAppSelector(selectTestCentres);
  const centresKnown = useAppSelector(state => !!selectSyncedAt(state, 'facilities'));
  const schema = useMemo(
    () =>
      registrationInputOn(today).refine(
        ({facilityId}) => !centresKnown || centres.some(({id}) => id === facilityId),
        withCodeAt('facilityId', 'centre_unavailable'),
      ),
    [today, centres, centresKnown],
  );
  const tests = useAppSelector(selectMyTests);
  const emptyValues = emptyRegistration(useAppSelector(selectUser), tests);
  const draft = useRequestForm({
    kind: 'test',
    name: 'test',
    schema,
    emptyValues,
    timeSensitiveFields,
  });
  // A new day, or a test that has ended, is what lifts a limit or clears a duplicate.
  const ended = tests.filter(({status}) => !isOpen('test', status)).length;
  const {clearError} = draft;
  useEffect(clearError, [clearError, today, ended]);
  useSync('facilities');
  useSync('contacts');
  return (
    <RequestForm draft={draft}>
      <AllowanceNotice />
      <FormSection title={t('register.person')}>
        <PersonSection onAnotherPerson={draft.takeNewKey} />
      </FormSection>
      <FormSection title={t('register.health')}>
        <HealthSection />
      </FormSection>
      <FormSection title={t('register.visit')}>
        <VisitSection />
      </FormSection>
      <Prefill {...route.params} hasDraft={draft.resumed} onAnotherPerson={draft.takeNewKey} />
    </RequestForm>
  );
}
