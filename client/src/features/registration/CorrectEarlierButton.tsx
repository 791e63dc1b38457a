import {
  changedFields,
  correctableFields,
  looksLikeCorrection,
  registrationFields,
  type Registration,
  type RegistrationInput,
} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSendOnce} from '../../api/useSendOnce';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {useToast} from '../../components/ui/Toast';
import {useAppSelector} from '../../utils/redux';
import {selectFacility} from '../facilities/facilitiesSlice';
import {useAppNavigation} from '../navigation/routes';
import {useCorrectTestMutation} from '../requests/requestsApi';
import {useRequestRecord} from '../requests/useRequestRecord';

function canBecome(test: Registration, answers: RegistrationInput): boolean {
  const allowed = correctableFields(test.status, ['owner']);
  const changed = changedFields(test, answers);
  return (
    changed.length > 0 &&
    changed.every(field => allowed.includes(field)) &&
    looksLikeCorrection(test, answers)
  );
}

interface Props {
  /** The test that an earlier send made. */
  id: string;
  onCorrected: () => void;
}

/** Puts the form's answers on that test, unless they look like somebody else's. */
export function CorrectEarlierButton({id, onCorrected}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();
  const sendOnce = useSendOnce();
  const [correct] = useCorrectTestMutation();
  const {record: test} = useRequestRecord('test', id);
  const answers = registrationFields.safeParse(useWatch()).data;
  const centre = useAppSelector(state => selectFacility(state, answers?.facilityId));

  const {submit, loading, error} = useSubmit(useFormContext(), async () => {
    const body = {...answers, ifVersion: test?.version};
    const {ref} = await sendOnce(JSON.stringify(body), key =>
      correct({kind: 'test', id, key, body}).unwrap(),
    );
    onCorrected();
    toast.show(t('correct.done', {ref}));
    if (navigation.isFocused()) navigation.replace('Request', {kind: 'test', id});
  });

  const isElsewhere = centre && centre.districtId !== test?.districtId;
  return (
    <>
      <ErrorNotice error={error} />
      {test && answers && !isElsewhere && canBecome(test, answers) && (
        <Button
          variant="primary"
          label={t('correct.earlier', {ref: test.ref})}
          loading={loading}
          onPress={submit}
        />
      )}
    </>
  );
}
