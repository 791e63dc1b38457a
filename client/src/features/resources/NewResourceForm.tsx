import type {ReactElement, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {saveResource, useResourceList, type Resource} from './resourcesApi';
import {useAppDispatch} from '../../utils/redux';
import {EarlierSend} from '../drafts/EarlierSend';
import {SaveForm, useSaveForm} from '../drafts/SaveForm';
import type {DraftFormOptions} from '../drafts/useDraftForm';

type Options = DraftFormOptions<FieldValues, FieldValues>;

interface Props extends Pick<Options, 'schema' | 'emptyValues'>, Partial<Pick<Options, 'deliver'>> {
  resource: Resource;
  children: ReactNode;
}

export function NewResourceForm({resource, deliver, children, ...options}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useSaveForm({
    ...options,
    name: `${resource}:new`,
    deliver: deliver ?? ((body, key) => dispatch(saveResource({resource, body, key}))),
  });
  const {earlier} = draft;
  const {data} = useResourceList(resource, {skip: !earlier});
  const made: FieldValues | undefined = data?.find(({id}) => id === earlier?.arrival?.id);
  return (
    <SaveForm
      draft={draft}
      outcome={
        earlier && (
          <EarlierSend
            draft={draft}
            text={t('form.addedEarlier')}
            record={made && {districtId: made.officerDistrictId, ...made}}
          />
        )
      }>
      {children}
    </SaveForm>
  );
}
