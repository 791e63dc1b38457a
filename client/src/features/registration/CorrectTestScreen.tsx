import {
  actorRolesOf,
  correctableFields,
  correctionDayRules,
  registrationFields,
  withDayRules,
  relations,
  type Registration,
  type RegistrationField,
} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {HealthSection} from './HealthSection';
import {PersonFields} from './PersonFields';
import {VisitSection} from './VisitSection';
import {valuesOf} from './registrationValues';
import {useRegistrationSchema} from './useRegistrationSchema';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {FormSection} from '../../components/form/FormSection';
import {Notice} from '../../components/ui/Notice';
import {Reveal} from '../../components/ui/Screen';
import {QueryFallback} from '../../components/ui/States';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {EditForm} from '../drafts/EditForm';
import type {ScreenProps} from '../navigation/routes';
import {useSync} from '../offlineLists/useSync';
import {useCorrectTestMutation} from '../requests/requestsApi';
import {useRequestRecord} from '../requests/useRequestRecord';
import {selectUser} from '../session/sessionSlice';

/** `opened` is the test as the form found it, and `latest` as it now stands. */
function CorrectionForm({
  opened,
  latest,
}: {
  opened: Registration;
  latest: Registration;
}): ReactElement {
  const {id, ref} = opened;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [correct] = useCorrectTestMutation();
  const fieldsOf = (test: Registration): RegistrationField[] =>
    user ? correctableFields(test.status, actorRolesOf(user, test)) : [];
  const editsVisit = fieldsOf(opened).includes('facilityId');
  const wholeSchema = useRegistrationSchema(latest);
  // An error in the centre or day could be neither seen nor mended on a form that lacks them.
  const onsetRules = correctionDayRules(latest).filter(({field}) => field === 'onsetDate');
  const personSchema = withDayRules(registrationFields, onsetRules, useToday());
  return (
    <EditForm
      name={`test:${id}`}
      schema={editsVisit ? wholeSchema : personSchema}
      record={opened}
      valuesOf={valuesOf}
      save={(body, key) => correct({kind: 'test', id, key, body}).unwrap()}
      reload={() => dispatch(requestOrThrow<Registration>({path: urls.request('test', id)}))}>
      {fieldsOf(latest).length > 0 ? (
        <Notice tone="info" text={t('correct.keeps', {ref})} />
      ) : (
        <Reveal>
          <Notice
            tone="warning"
            live
            text={t('correct.tooLate', {ref, status: t(`status.${latest.status}`)})}
          />
        </Reveal>
      )}
      <FormSection title={t('register.person')}>
        {opened.userId !== null && (
          <RadioGroupField
            name="relation"
            label={t('field.relation')}
            options={relations.map(value => ({value, label: t(`relation.${value}`)}))}
          />
        )}
        <PersonFields />
      </FormSection>
      <FormSection title={t('register.health')}>
        <HealthSection />
      </FormSection>
      {editsVisit && (
        <FormSection title={t('register.visit')}>
          <VisitSection edited={opened} />
        </FormSection>
      )}
    </EditForm>
  );
}

/** The owner's edit of a submitted test, and staff's correction of an open one. */
export function CorrectTestScreen({route}: ScreenProps<'CorrectTest'>): ReactElement {
  const {record, fetching, error, refetch} = useRequestRecord('test', route.params.id);
  const [opened, setOpened] = useState<Registration>();
  useSync('facilities');
  if (record && !fetching && !opened) setOpened(record);
  if (!opened) return <QueryFallback error={error} refetch={refetch} />;
  return <CorrectionForm opened={opened} latest={record ?? opened} />;
}
