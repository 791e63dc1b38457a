import {isOpen} from '@covid-health/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AllowanceNotice} from './AllowanceNotice';
import {CorrectEarlierButton} from './CorrectEarlierButton';
import {ExistingTestNotice} from './ExistingTestNotice';
import {HealthSection} from './HealthSection';
import {PersonSection} from './PersonSection';
import {Prefill} from './Prefill';
import {VisitSection} from './VisitSection';
import {emptyRegistration} from './registrationValues';
import {useRegistrationSchema} from './useRegistrationSchema';
import {FormSection} from '../../components/form/FormSection';
import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import type {ScreenProps} from '../navigation/routes';
import {useSync} from '../offlineLists/useSync';
import {RequestForm} from '../requests/RequestForm';
import {selectMyTests} from '../requests/myRequestsSlice';
import {useRequestForm} from '../requests/useRequestForm';
import {selectUser} from '../session/sessionSlice';

const timeSensitiveFields = ['onsetDate', 'facilityId', 'preferredDate'] as const;

export function RegisterScreen({route}: ScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const schema = useRegistrationSchema();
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
    <RequestForm
      draft={draft}
      renderCorrection={id => <CorrectEarlierButton id={id} onCorrected={draft.startOver} />}>
      <AllowanceNotice />
      <FormSection title={t('register.person')}>
        <PersonSection onAnotherPerson={draft.takeNewKey} />
        {!draft.earlier && !draft.unsettled && <ExistingTestNotice />}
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
