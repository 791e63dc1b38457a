import type {Article} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {urls} from '../../api/urls';
import {CheckboxField} from '../../components/form/ChoiceFields';
import {PhotoField} from '../../components/form/PhotoField';
import {PrivatePhoto} from '../photos/PrivatePhoto';

export function ArticleImageFields({article}: {article?: Article}): ReactElement {
  const {t} = useTranslation();
  // The form's and not the record's, since a clash brings a colleague's image into the form.
  const imageKey: string | null | undefined = useWatch({name: 'imageKey'});
  return (
    <>
      {article && imageKey && (
        <>
          <PrivatePhoto
            path={urls.articleImage(article.id)}
            imageKey={imageKey}
            label={article.title}
          />
          <CheckboxField name="removeImage" label={t('field.removeImage')} />
        </>
      )}
      <PhotoField name="image" label={t(imageKey ? 'field.newImage' : 'field.image')} />
    </>
  );
}
