import * as z from 'zod';

import {phoneField} from './dialling';
import {
  blankable,
  idField,
  line,
  orderField,
  paragraph,
  titleField,
  wholeNumber,
  yesNoField,
} from './fields';

export const maxImageBytes = 5 * 1024 * 1024;
/** In pixels. A larger picture is shrunk to this. */
export const longestImageSide = 1600;
/** How long a picture may take to travel. Five megabytes take minutes on a weak signal. */
export const maxTransferMs = 180_000;
/** A file's length in bytes. `Content-Length` does not survive compression on the way. */
export const bodyLengthHeader = 'body-length';

export const districtInput = z.object({
  name: titleField,
  code: line(20),
  active: yesNoField.optional(),
  isolationDays: wholeNumber(1, 60, 'isolation_days_range').optional(),
});
export type DistrictInput = z.output<typeof districtInput>;
export const districtSchema = z.object({
  id: z.string(),
  version: z.number(),
  name: z.string(),
  code: z.string(),
  active: z.boolean(),
  isolationDays: z.number(),
});
export type District = z.infer<typeof districtSchema>;

export const contactInput = z.object({
  districtId: idField,
  label: titleField,
  phone: phoneField,
  order: blankable(orderField),
});
export type ContactInput = z.output<typeof contactInput>;
export const contactSchema = z.object({
  id: z.string(),
  version: z.number(),
  districtId: z.string(),
  label: z.string(),
  phone: z.string(),
  order: z.number(),
});
export type Contact = z.infer<typeof contactSchema>;

export const faqInput = z.object({
  category: titleField,
  question: paragraph(500),
  answer: paragraph(5000),
  order: blankable(orderField),
  published: yesNoField,
});
export type FaqInput = z.output<typeof faqInput>;
export const faqSchema = z.object({
  id: z.string(),
  version: z.number(),
  category: z.string(),
  question: z.string(),
  answer: z.string(),
  order: z.number(),
  published: z.boolean(),
});
export type Faq = z.infer<typeof faqSchema>;

export const articleInput = z.object({
  title: titleField,
  body: paragraph(20_000),
  published: yesNoField,
});
export type ArticleInput = z.output<typeof articleInput>;
/** A null `imageKey` removes the image. Any other is ignored, as when a whole record is sent back. */
export const articleChangeFields = {imageKey: z.string().nullish()};
export const articleImageQuery = z.object({
  ifVersion: blankable(wholeNumber(0, 2 ** 31 - 1, 'invalid')),
  /** A new key to store it under, by which a sender who gets no reply knows the image as theirs. */
  imageKey: blankable(idField),
});

export const articleSchema = z.object({
  id: z.string(),
  version: z.number(),
  title: z.string(),
  body: z.string(),
  imageKey: z.string().nullable(),
  published: z.boolean(),
  publishedAt: z.string().nullable(),
});
export type Article = z.infer<typeof articleSchema>;
