import {
  dayErrors,
  declarationDayRules,
  isolationEnd,
  needsReview,
  type Declaration,
  type DeclarationInput,
} from '@covid-health/domain';

import {errorIf, requireValid} from './forms';
import {newRequest, saveRequest, withFreshOwner, type Submission} from './submitRequest';
import {found} from '../httpError';
import {findDistrict} from '../models/districts';
import type {Store} from '../store';

export async function declareIsolation(
  store: Store,
  submission: Submission<DeclarationInput>,
): Promise<Declaration> {
  const {owner, form} = submission;
  const district = await findDistrict(store.db, form.values.districtId);
  const input = requireValid(form, [
    ...dayErrors(declarationDayRules, form.values, store.clock.now().today),
    ...errorIf(!district?.active, 'districtId', 'district_unavailable'),
  ]);

  const declaration = {
    ...newRequest(store, 'declaration', {owner, name: input.patientName}),
    ...input,
    endDate: isolationEnd(input.positiveDate, found(district).isolationDays),
    needsReview: needsReview(input),
  };
  return (await saveRequest(store, 'declaration', declaration, submission))
    ? {...declaration, districtName: found(district).name}
    : declareIsolation(store, await withFreshOwner(store, submission));
}
