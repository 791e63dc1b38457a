import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

export type SchemaForm<Values extends FieldValues, Body> = UseFormReturn<Values, unknown, Body>;

/** A form's values are looser than its schema's input: an unanswered field is null or empty. */
export function useSchemaForm<Values extends FieldValues, Body extends FieldValues>(
  schema: z.ZodType<Body, FieldValues>,
  defaultValues: Values,
): SchemaForm<Values, Body> {
  return useForm({
    mode: 'onTouched',
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema) as Resolver<Values, unknown, Body>,
  });
}
