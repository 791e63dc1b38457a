import {
  articleInput,
  contactInput,
  defaultIsolationDays,
  districtInput,
  faqInput,
  officerInput,
} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';

import {DistrictField, TickField} from '../../components/ChoiceFields';
import {PrivatePhoto} from '../../components/Photo';
import {PhotoField} from '../../components/PhotoField';
import {TextField} from '../../components/TextField';
import type {Managed} from '../../utils/managedApi';
import type {AdminResource} from '../../utils/routes';

export interface Summary {
  title: string;
  details: (string | null | false)[];
  districtId?: string | null;
}

interface Description<Kept> {
  schema: z.ZodType<FieldValues, FieldValues>;
  blank: FieldValues;
  /** Where the form's fields are not the record's own. */
  valuesOf?: (record: Kept) => FieldValues;
  summarise: (record: Kept, t: TFunction) => Summary;
  fields: (t: TFunction, record?: Kept) => ReactElement;
}

const orderField = (t: TFunction): ReactElement => (
  <TextField name="order" label={t('field.order')} hint={t('manage.orderHint')} typing="number" />
);

/** All that sets one of the console's lists and forms apart from the others. */
export const resources: {[Name in AdminResource]: Description<Managed[Name]>} = {
  districts: {
    schema: districtInput,
    blank: {name: '', code: '', isolationDays: String(defaultIsolationDays), active: true},
    summarise: ({name, code, active}, t) => ({
      title: name,
      details: [code, !active && t('manage.inactive')],
    }),
    fields: t => (
      <>
        <TextField name="name" label={t('field.name')} typing="name" />
        <TextField name="code" label={t('field.districtCode')} typing="code" />
        <TextField name="isolationDays" label={t('field.isolationDays')} typing="number" />
        <TickField name="active" label={t('field.active')} />
      </>
    ),
  },
  officers: {
    schema: officerInput,
    blank: {mobile: '', districtId: null, name: ''},
    valuesOf: ({mobile, officerDistrictId, name}) => ({
      mobile,
      districtId: officerDistrictId,
      name,
    }),
    summarise: ({name, mobile, officerDistrictId}) => ({
      title: name ?? mobile,
      details: [name && mobile],
      districtId: officerDistrictId,
    }),
    fields: t => (
      <>
        <TextField
          name="mobile"
          label={t('field.mobile')}
          hint={t('manage.officerHint')}
          typing="phone"
        />
        <DistrictField name="districtId" label={t('field.district')} />
        <TextField name="name" label={t('field.optionalName')} typing="name" />
      </>
    ),
  },
  contacts: {
    schema: contactInput,
    blank: {districtId: null, label: '', phone: '', order: ''},
    summarise: ({label, phone, districtId}) => ({title: label, details: [phone], districtId}),
    fields: t => (
      <>
        <DistrictField name="districtId" label={t('field.district')} />
        <TextField name="label" label={t('field.label')} hint={t('manage.labelHint')} />
        <TextField name="phone" label={t('field.phone')} typing="phone" />
        {orderField(t)}
      </>
    ),
  },
  faqs: {
    schema: faqInput,
    blank: {category: '', question: '', answer: '', order: '', published: true},
    summarise: ({question, category, published}, t) => ({
      title: question,
      details: [category, !published && t('manage.unpublished')],
    }),
    fields: t => (
      <>
        <TextField name="category" label={t('field.category')} />
        <TextField name="question" label={t('field.question')} />
        <TextField name="answer" label={t('field.answer')} typing="paragraph" />
        {orderField(t)}
        <TickField name="published" label={t('field.published')} />
      </>
    ),
  },
  articles: {
    schema: articleInput,
    blank: {title: '', body: '', image: null, published: true},
    summarise: ({title, published}, t) => ({
      title,
      details: [!published && t('manage.unpublished')],
    }),
    fields: (t, article) => (
      <>
        <TextField name="title" label={t('field.title')} />
        <TextField name="body" label={t('field.body')} typing="paragraph" />
        {article?.imageKey && (
          <PrivatePhoto
            path={`/articles/${article.id}/image`}
            imageKey={article.imageKey}
            label={article.title}
          />
        )}
        <PhotoField name="image" label={t(article?.imageKey ? 'field.newImage' : 'field.image')} />
        <TickField name="published" label={t('field.published')} />
      </>
    ),
  },
};
