import {reviseList} from './resources/resource';
import {demoteOtherAdministrators, upsertUser} from '../models/users';
import type {Store} from '../store';

/** An earlier administrator becomes a citizen, which is also the way back in after a lost phone. */
export async function appointAdministrator(store: Store, mobile: string): Promise<void> {
  await reviseList(store, 'staff', async tx => {
    await demoteOtherAdministrators(tx, mobile);
    const account = {mobile, createdAt: store.clock.now().iso};
    await upsertUser(tx, account, {role: 'admin', officerDistrictId: null});
  });
}
