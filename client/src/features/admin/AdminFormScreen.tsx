import {StackActions} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DeleteButton} from './DeleteButton';
import {createArticle} from './createArticle';
import {resources} from './resources';
import {urls} from '../../api/urls';
import {useAppDispatch} from '../../utils/redux';
import {EditForm} from '../drafts/EditForm';
import type {AdminResource, ScreenProps} from '../navigation/routes';
import {useSync} from '../offlineLists/useSync';
import {uploadImage} from '../photos/imagesApi';
import {NewResourceForm} from '../resources/NewResourceForm';
import {ResourceLoader} from '../resources/ResourceLoader';
import {formValuesOf} from '../resources/formValuesOf';
import {reloadResource, saveResource, type ResourceRecords} from '../resources/resourcesApi';

function NewForm({resource}: {resource: AdminResource}): ReactElement {
  const {schema, emptyValues, fields} = resources[resource];
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <NewResourceForm
      {...{resource, schema, emptyValues}}
      deliver={
        resource === 'articles'
          ? (body, key, {image}) => dispatch(createArticle(body, key, image))
          : undefined
      }>
      {fields(t)}
    </NewResourceForm>
  );
}

function imageFieldsOf({image, removeImage}: FieldValues): FieldValues | undefined {
  return image || removeImage ? {imageKey: image ? image.key : null} : undefined;
}

function RecordForm<Name extends AdminResource>({
  resource,
  record,
}: {
  resource: Name;
  record: ResourceRecords[Name];
}): ReactElement {
  const {schema, emptyValues, valuesOf, summarise, fields} = resources[resource];
  const {id} = record;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [deleted, setDeleted] = useState(false);
  const replaceImage = async ({image}: FieldValues, ifVersion?: number): Promise<void> => {
    const query = {ifVersion, imageKey: image?.key};
    if (image) await dispatch(uploadImage(urls.articleImage(id), 'image', image, query));
  };
  return (
    <EditForm
      name={`${resource}:${id}`}
      schema={schema}
      record={record}
      valuesOf={item => ({
        ...formValuesOf(valuesOf?.(item) ?? item, emptyValues),
        ...('imageKey' in item && {imageKey: item.imageKey}),
      })}
      prepare={{write: replaceImage, fieldsOf: imageFieldsOf}}
      save={(body, key) => dispatch(saveResource({resource, id, body, key}))}
      reload={() => dispatch(reloadResource(resource, id))}
      leadsTo={(before, after) =>
        resource === 'districts' && before.active && !after.active
          ? StackActions.replace('Displaced', {districtId: id})
          : undefined
      }
      deleted={deleted}>
      {fields(t, record)}
      <DeleteButton
        resource={resource}
        id={id}
        name={summarise(record, t).title}
        onDeleted={() => setDeleted(true)}
      />
    </EditForm>
  );
}

export function AdminFormScreen({route}: ScreenProps<'AdminForm'>): ReactElement {
  const {resource, id} = route.params;
  useSync('districts');
  return id ? (
    <ResourceLoader resource={resource} id={id}>
      {record => <RecordForm resource={resource} record={record} />}
    </ResourceLoader>
  ) : (
    <NewForm resource={resource} />
  );
}
