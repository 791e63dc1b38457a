import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DeleteButton} from './DeleteButton';
import {resources} from './resources';
import {urls} from '../../api/urls';
import {EditForm} from '../../components/form/EditForm';
import {useAppDispatch} from '../../utils/redux';
import type {AdminResource, ScreenProps} from '../navigation/routes';
import {useSync} from '../offlineLists/useSync';
import {uploadImage} from '../photos/imagesApi';
import {ResourceLoader} from '../resources/ResourceLoader';
import {useSaveResourceMutation, type ResourceRecords} from '../resources/resourcesApi';

function AdminForm<Name extends AdminResource>({
  resource,
  record,
}: {
  resource: Name;
  record?: ResourceRecords[Name];
}): ReactElement {
  const {schema, emptyValues, valuesOf, summarise, fields} = resources[resource];
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [saveResource] = useSaveResourceMutation();
  // Kept from the first save, so that retrying a failed image makes no second article.
  const [id, setId] = useState(record?.id);
  const [deleted, setDeleted] = useState(false);
  const save = async (body: FieldValues, {image}: FieldValues): Promise<void> => {
    const saved = await saveResource({resource, id, body}).unwrap();
    setId(saved.id);
    if (image) await dispatch(uploadImage(urls.articleImage(saved.id), 'image', image));
  };
  return (
    <EditForm
      schema={schema}
      defaultValues={{...emptyValues, ...(record && (valuesOf?.(record) ?? record))}}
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
    <ResourceLoader resource={resource} id={id}>
      {record => <AdminForm resource={resource} record={record} />}
    </ResourceLoader>
  ) : (
    <AdminForm resource={resource} />
  );
}
