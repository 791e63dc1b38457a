import {
  defaultIsolationDays,
  readingKey,
  type District,
  type DistrictInput,
  type FieldError,
} from '@covid-health/domain';

import {revisedListing, reviseList, showsHidden, type Resource} from './resource';
import type {Db} from '../../db/database';
import {HttpError, found} from '../../httpError';
import {listCentres} from '../../models/centres';
import {
  deleteDistrict,
  findDistrict,
  insertDistrict,
  listDistricts,
  lockDistrict,
  lockDistrictUses,
  updateDistrict,
} from '../../models/districts';
import {recordCentreEdits} from '../announceCentreEdits';
import {errorIf, requireValid} from '../forms';
import {byName} from '../listings';
import {toCentre} from '../requestViews';
import {withNextVersion} from '../versions';

/** An inactive district will do, since one is set up before it is opened. */
export async function unknownDistrictErrors(db: Db, id?: string): Promise<FieldError[]> {
  return errorIf(id && !(await findDistrict(db, id)), 'districtId', 'district_unavailable');
}

async function takenErrors(
  tx: Db,
  values: Partial<DistrictInput>,
  ownId?: string,
): Promise<FieldError[]> {
  const others = (await listDistricts(tx)).filter(({id}) => id !== ownId);
  return (['name', 'code'] as const).flatMap(field => {
    const typed = values[field];
    const isTaken = typed && others.some(other => readingKey(other[field]) === readingKey(typed));
    return errorIf(isTaken, field, 'taken');
  });
}

export const districtResource: Resource<District, DistrictInput> = {
  list: ({db}, view) => {
    // Officers still finish the open items of a district that has been deactivated.
    const isShown = ({id, active}: District): boolean =>
      active || showsHidden(view) || id === view.staff?.officerDistrictId;
    return revisedListing(db, ['districts'], async () =>
      byName((await listDistricts(db)).filter(isShown)),
    );
  },

  read: async ({db}, id) => found(await findDistrict(db, id)),

  create: (store, form) =>
    reviseList(store, 'districts', async tx => {
      const input = requireValid(form, await takenErrors(tx, form.values));
      return insertDistrict(tx, {active: true, isolationDays: defaultIsolationDays, ...input});
    }),

  update: (store, id, form) =>
    reviseList(store, 'districts', async (tx, within) => {
      const input = requireValid(form, await takenErrors(tx, form.values, id));
      const change = withNextVersion(found(await findDistrict(tx, id)), input);
      await lockDistrict(tx, id);
      const centres = await listCentres(tx, {districtId: id});
      const district = await updateDistrict(tx, id, change);
      const edits = centres.map(centre => ({
        before: toCentre(centre),
        after: {...centre, active: centre.active && district.active},
      }));
      await recordCentreEdits(within, id, edits);
      return district;
    }),

  remove: (store, id) =>
    reviseList(store, 'districts', async tx => {
      const usedBy = await lockDistrictUses(tx, id);
      if (usedBy.length > 0) {
        const detail = `This district still has ${new Intl.ListFormat('en').format(usedBy)}. Deactivate it instead.`;
        throw new HttpError('in_use', {usedBy, detail});
      }
      found(await deleteDistrict(tx, id));
    }),
};
