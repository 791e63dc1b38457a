import type {ReactElement, ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RequestKey} from './requestsApi';
import type {RequestDraft} from './useRequestForm';
import {useRequestRecord} from './useRequestRecord';
import {isClientError} from '../../api/ApiError';
import {selectOnline} from '../../api/connectionSlice';
import {Button} from '../../components/ui/Button';
import {ErrorNotice} from '../../components/ui/ErrorNotice';
import {Notice} from '../../components/ui/Notice';
import {Reveal, Screen} from '../../components/ui/Screen';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {EarlierSend} from '../drafts/EarlierSend';
import {StartOver} from '../drafts/StartOver';
import {useAppNavigation} from '../navigation/routes';

interface Props<Values extends FieldValues, Body> {
  draft: RequestDraft<Values, Body>;
  /** Offers to put the form's answers on the request that an earlier send made. */
  renderCorrection?: (earlierId: string) => ReactNode;
  children: ReactNode;
}

function OpenButton(request: RequestKey): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return <Button label={t('form.openExisting')} onPress={() => navigate('Request', request)} />;
}

function EarlierRequest<Values extends FieldValues, Body>({
  draft,
  id,
  children,
}: Pick<Props<Values, Body>, 'draft' | 'children'> & {id: string}): ReactElement {
  const {kind, earlier} = draft;
  const {t} = useTranslation();
  const {record} = useRequestRecord(kind, id);
  return (
    <EarlierSend
      draft={draft}
      text={t('form.madeEarlier', {ref: earlier?.arrival?.ref})}
      record={record}>
      {children}
      <OpenButton kind={kind} id={id} />
    </EarlierSend>
  );
}

/** The frame of a citizen's form: its fields, then what became of the last send, then Submit. */
export function RequestForm<Values extends FieldValues, Body>({
  draft,
  renderCorrection,
  children,
}: Props<Values, Body>): ReactElement {
  const {form, kind, loading, error, unsettled} = draft;
  const {t} = useTranslation();
  const online = useAppSelector(selectOnline);
  const earlierId = draft.earlier?.arrival?.id;
  return (
    <FormProvider {...form}>
      <Screen>
        <StartOver resumed={draft.resumed} hint={t('form.kept')} onConfirm={draft.startOver} />
        {children}
        <View style={layout.snug}>
          {unsettled && !loading && (
            <Reveal>
              <Notice tone="warning" text={t('form.unsettled')} />
            </Reveal>
          )}
          {earlierId && !loading && (
            <EarlierRequest draft={draft} id={earlierId}>
              {renderCorrection?.(earlierId)}
            </EarlierRequest>
          )}
          {error && (
            <Reveal>
              <ErrorNotice error={error}>
                {isClientError(error) && error.id && <OpenButton kind={kind} id={error.id} />}
              </ErrorNotice>
            </Reveal>
          )}
          {!online && <Notice tone="neutral" icon="cloud-off-outline" text={t('form.offline')} />}
          <Button
            variant="primary"
            label={t('form.submit')}
            loading={loading}
            onPress={draft.submit}
          />
        </View>
      </Screen>
    </FormProvider>
  );
}
