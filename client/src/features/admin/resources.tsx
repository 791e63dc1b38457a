import {
  articleInput,
  awaitsConfirmation,
  contactInput,
  defaultIsolationDays,
  districtInput,
  faqInput,
  officerInput,
} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import * as z from 'zod';

import {ArticleImageFields} from './ArticleImageFields';
import {DistrictWarning} from './DistrictWarning';
import {CheckboxField} from '../../components/form/ChoiceFields';
import {TextField} from '../../components/form/TextField';
import type {AdminResource} from '../navigation/routes';
import {DistrictField} from '../offlineLists/DistrictField';
import type {ResourceRecords} from '../resources/resourcesApi';

export interface Summary {
  title: string;
  details: (string | null | false)[];
  districtId?: string | null;
}

interface ResourceConfig<Item> {
  schema: z.ZodType<FieldValues, FieldValues>;
  emptyValues: FieldValues;
  /** Where the form's fields are not the record's own. */
  valuesOf?: (record: Item) => FieldValues;
  summarise: (record: Item, t: TFunction) => Summary;
  fields: (t: TFunction, record?: Item) => ReactElement;
}

/** A new image is uploaded by itself, and replaces the old one whether or not that was to go. */
const articleForm = articleInput
  .extend({image: z.unknown(), removeImage: z.boolean()})
  .transform(({image, removeImage, ...article}) =>
    removeImage && !image ? {...article, imageKey: null} : article,
  );

const orderField = (t: TFunction): ReactElement => (
  <TextField
    name="order"
    label={t('field.order')}
    hint={t('manage.orderHint')}
    inputType="number"
  />
);

/** All that sets one of the console's lists and forms apart from the others. */
export const resources: {[Name in AdminResource]: ResourceConfig<ResourceRecords[Name]>} = {
  districts: {
    schema: districtInput,
    emptyValues: {name: '', code: '', isolationDays: String(defaultIsolationDays), active: true},
    summarise: ({name, code, active}, t) => ({
      title: name,
      details: [code, !active && t('manage.inactive')],
    }),
    fields: (t, district) => (
      <>
        <TextField name="name" label={t('field.name')} inputType="name" />
        <TextField name="code" label={t('field.districtCode')} inputType="code" />
        <TextField name="isolationDays" label={t('field.isolationDays')} inputType="number" />
        <CheckboxField name="active" label={t('field.active')} />
        {district?.active && <DistrictWarning districtId={district.id} />}
      </>
    ),
  },
  officers: {
    schema: officerInput,
    emptyValues: {mobile: '', districtId: null, name: ''},
    valuesOf: ({mobile, officerDistrictId, name}) => ({
      mobile,
      districtId: officerDistrictId,
      name,
    }),
    summarise: ({name, mobile, officerDistrictId, confirmed}, t) => ({
      title: name ?? mobile,
      details: [
        name && mobile,
        awaitsConfirmation({confirmed}) && t('confirmOfficers.unconfirmed'),
      ],
      districtId: officerDistrictId,
    }),
    fields: t => (
      <>
        <TextField
          name="mobile"
          label={t('field.mobile')}
          hint={t('manage.officerHint')}
          inputType="phone"
        />
        <DistrictField name="districtId" label={t('field.district')} />
        <TextField name="name" label={t('field.optionalName')} inputType="name" />
      </>
    ),
  },
  contacts: {
    schema: contactInput,
    emptyValues: {districtId: null, label: '', phone: '', order: ''},
    summarise: ({label, phone, districtId}) => ({title: label, details: [phone], districtId}),
    fields: t => (
      <>
        <DistrictField name="districtId" label={t('field.district')} />
        <TextField name="label" label={t('field.label')} hint={t('manage.labelHint')} />
        <TextField
          name="phone"
          label={t('field.phone')}
          hint={t('manage.phoneHint')}
          inputType="lines"
        />
        {orderField(t)}
      </>
    ),
  },
  faqs: {
    schema: faqInput,
    emptyValues: {category: '', question: '', answer: '', order: '', published: true},
    summarise: ({question, category, published}, t) => ({
      title: question,
      details: [category, !published && t('manage.unpublished')],
    }),
    fields: t => (
      <>
        <TextField name="category" label={t('field.category')} />
        <TextField name="question" label={t('field.question')} />
        <TextField name="answer" label={t('field.answer')} inputType="paragraph" />
        {orderField(t)}
        <CheckboxField name="published" label={t('field.published')} />
      </>
    ),
  },
  articles: {
    schema: articleForm,
    emptyValues: {title: '', body: '', image: null, removeImage: false, published: true},
    summarise: ({title, published}, t) => ({
      title,
      details: [!published && t('manage.unpublished')],
    }),
    fields: (t, article) => (
      <>
        <TextField name="title" label={t('field.title')} />
        <TextField name="body" label={t('field.body')} inputType="paragraph" />
        <ArticleImageFields article={article} />
        <CheckboxField name="published" label={t('field.published')} />
      </>
    ),
  },
};
