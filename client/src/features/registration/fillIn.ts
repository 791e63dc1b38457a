import type {UseFormReturn} from 'react-hook-form';

import type {RegistrationValues} from './registrationValues';

type Form = Pick<UseFormReturn<RegistrationValues>, 'setValue' | 'clearErrors'>;

export function fillIn(form: Form, values: Partial<RegistrationValues>): void {
  for (const name of Object.keys(values) as (keyof RegistrationValues)[]) {
    form.setValue(name, values[name] ?? null);
    form.clearErrors(name);
  }
}
