import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DeleteButton} from './DeleteButton';
import {resources} from './resources';
import {EditForm} from '../../components/EditForm';
import {ManagedRecord} from '../../components/ManagedList';
import {uploadImage} from '../../utils/imagesApi';
import {useSaveManagedMutation, type Managed} from '../../utils/managedApi';
import type {AdminResource, ScreenProps} from '../../utils/routes';
import {useAppDispatch} from '../../utils/thunks';
import {useSync} from '../../utils/useSync';

function AdminForm<Name extends AdminResource>({
  resource,
  record,
}: {
  resource: Name;
  record?: Managed[Name];
}): ReactElement {
  const {schema, blank, valuesOf, summarise, fields} = resources[resource];
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [saveManaged] = useSaveManagedMutation();
  // Kept from the first save, so that retrying a failed image makes no second article.
  const [id, setId] = useState(record?.id);
  const [deleted, setDeleted] = useState(false);
  const save = async (body: FieldValues, {image}: FieldValues): Promise<void> => {
    const saved = await saveManaged({resource, id, body}).unwrap();
    setId(saved.id);
    if (image) await dispatch(uploadImage(`/${resource}/${saved.id}/image`, 'image', image));
  };
  return (
    <EditForm
      schema={schema}
      startValues={{...blank, ...(record && (valuesOf?.(record) ?? record))}}
      save={save}
      done={deleted}>
      {fields(t, record)}
      {record && (
        <DeleteButton
          resource={resource}
          id={record.id}
          name={summarise(record, t).title}
          onDeleted={() => setDeleted(true)}
        />
      )}
    </EditForm>
  );
}

export function AdminFormScreen({route}: ScreenProps<'AdminForm'>): ReactElement {
  const {resource, id} = route.params;
  useSync('districts');
  return id ? (
    <ManagedRecord resource={resource} id={id}>
      {record => <AdminForm resource={resource} record={record} />}
    </ManagedRecord>
  ) : (
    <AdminForm resource={resource} />
  );
}
