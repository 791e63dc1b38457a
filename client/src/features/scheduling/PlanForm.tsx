import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState, type ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CentreField} from './CentreField';
import {PlanSummary} from './PlanSummary';
import {PlanTable} from './PlanTable';
import {SlotField} from './SlotField';
import {markOf} from './dayLoad';
import {changedCount, isCentreOnly, isShortOfRoom, placeOf, planSchema} from './plans';
import {usePreviewQuery} from './schedulingApi';
import {useTestCentres} from './useTestCentres';
import {toApiError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';
import {CheckboxField} from '../../components/form/ChoiceFields';
import {useSchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit} from '../../components/form/useSubmit';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppSelector} from '../../utils/redux';
import {useToday} from '../clock/useClock';
import {useAppNavigation} from '../navigation/routes';
import {TransitionFrame, type TransitionFormProps} from '../queues/TransitionFrame';
import {versionsOf} from '../queues/selection';
import {selectUser} from '../session/sessionSlice';

/** Gives one test or many a day, a new day or another centre, and first shows what that would do. */
export function PlanForm(props: TransitionFormProps): ReactElement {
  const {pending, startNote, onConfirm, onClose} = props;
  const {transition, selected} = pending;
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const centres = useTestCentres();
  const ownDistrictId = useAppSelector(selectUser)?.officerDistrictId ?? undefined;
  const schema = planSchema(pending, useToday());
  const form = useSchemaForm(schema, {
    slotDate: null,
    facilityId: '',
    overbook: false,
    note: startNote,
  });
  const {control, setValue} = form;
  const [slotDate, facilityId, overbook] = useWatch({
    control,
    name: ['slotDate', 'facilityId', 'overbook'],
  });

  const ifVersions = useMemo(() => versionsOf(selected), [selected]);
  const {data: asked} = schema.safeParse({slotDate, facilityId, overbook});
  const preview = usePreviewQuery(asked ? {...asked, ifVersions} : skipToken);
  const plan = asked && !preview.error ? preview.currentData : undefined;
  // After a lost reply a preview finds nothing left to do, and only Confirm gets the result.
  const [tried, setTried] = useState(false);
  const submission = useSubmit(
    form,
    form.handleSubmit(input => {
      setTried(true);
      return onConfirm(input, plan);
    }),
    {inSheet: true},
  );

  // Most often a crowd is scheduled as it asked, so its table comes before any choices.
  const [choosing, setChoosing] = useState(
    transition === 'move' || (transition === 'scheduled' && selected.size === 1),
  );
  const centreOnly = isCentreOnly(pending);
  const place = placeOf(pending);
  const districtId = place.districtId ?? centres.get(place.facilityId ?? '')?.districtId;
  const stopOverbooking = (): void => setValue('overbook', false);
  const isOverbooking = overbook && plan?.loads.some(day => markOf(day) === 'over');
  const isPreviewing = asked !== undefined && !plan && !preview.error;

  const outlook = (): ReactElement | null => {
    if (plan) return <PlanSummary isPreview plan={plan} isMove={transition === 'move'} />;
    if (isPreviewing) return <Notice tone="neutral" text={t('plan.previewing')} />;
    if (!asked) return null;
    const reason = describeError(toApiError(preview.error), t);
    return (
      <Notice live tone="error" text={t('plan.noPreview', {reason})}>
        <Button icon="refresh" label={t('common.retry')} onPress={preview.refetch} />
      </Notice>
    );
  };
  return (
    <FormProvider {...form}>
      <TransitionFrame
        {...props}
        submission={submission}
        outlook={outlook()}
        noteHint={plan?.kept ? t('plan.noteToAll') : undefined}
        confirm={{
          disabled: isPreviewing || (plan && !tried && changedCount(plan) === 0),
          ...(isOverbooking && {variant: 'danger', label: t('plan.confirmOverbook')}),
        }}>
        {!choosing && transition === 'scheduled' && (
          <Notice tone="neutral" icon="calendar-check" text={t('plan.byDefault')}>
            <Button label={t('plan.choose')} onPress={() => setChoosing(true)} />
          </Notice>
        )}
        {choosing && (
          <CentreField
            from={{...place, districtId: districtId ?? ownDistrictId}}
            required={centreOnly}
            onValueChange={stopOverbooking}
          />
        )}
        {choosing && !centreOnly && (
          <SlotField
            centre={centres.get(facilityId || (place.facilityId ?? ''))}
            noneLabel={t('plan.firstWithRoom')}
            onValueChange={stopOverbooking}
          />
        )}
        {(overbook || (plan && isShortOfRoom(plan))) && (
          <CheckboxField name="overbook" label={t('plan.overbook')} />
        )}
        {plan && (
          <PlanTable
            plan={plan}
            onSetCalendar={id => {
              onClose();
              navigate('FacilityForm', {id, first: 'calendar'});
            }}
          />
        )}
      </TransitionFrame>
    </FormProvider>
  );
}
