import type {Facility, FacilityRevision} from '@covid-health/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  facilitiesMatched,
  facilitiesReceived,
  selectFacilityCache,
  type DistrictFacilities,
} from './facilitiesSlice';
import {requestIfChanged} from '../../api/request';
import {urls} from '../../api/urls';
import {storageKeys} from '../../device/storage/storageKeys';
import type {AppThunk} from '../../utils/redux';
import {selectUser} from '../session/sessionSlice';

// One stored value per district: Android cannot read back a value over 2 MB, and one changed bed
// count then rewrites one district, not the state.
const keyOf = (districtId: string): string => storageKeys.facilitiesPrefix + districtId;

const districtsAtOnce = 5;

type Matched = {items: FacilityRevision[]; etag: string | null};

function isCurrent(
  {districtId, revision}: FacilityRevision,
  byDistrict: Record<string, DistrictFacilities>,
): boolean {
  return byDistrict[districtId]?.revision === revision;
}

export function loadStoredFacilities(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const keys = await AsyncStorage.getAllKeys();
    const stored = await AsyncStorage.multiGet(
      keys.filter(key => key.startsWith(storageKeys.facilitiesPrefix)),
    );
    dispatch(facilitiesReceived(stored.flatMap(([, json]) => (json ? JSON.parse(json) : []))));
    // A full disk may have kept some districts from being stored.
    const matched = JSON.parse(
      (await AsyncStorage.getItem(storageKeys.facilitiesMatched)) ?? 'null',
    ) as Matched | null;
    const {byDistrict} = selectFacilityCache(getState());
    if (matched?.items.every(each => isCurrent(each, byDistrict))) {
      dispatch(facilitiesMatched({etag: matched.etag, gone: []}));
    }
  };
}

function fetchDistrict({
  districtId,
  revision,
}: FacilityRevision): AppThunk<Promise<DistrictFacilities>> {
  return async dispatch => {
    const reply = await dispatch(requestIfChanged<Facility>(urls.districtFacilities(districtId)));
    return {districtId, revision, items: reply?.items ?? []};
  };
}

/** Fetches only the districts that changed, home first, so a cut sync resumes where it stopped. */
export function syncFacilities(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {byDistrict, etag} = selectFacilityCache(getState());
    const reply = await dispatch(requestIfChanged<FacilityRevision>(urls.facilityRevisions, etag));
    if (!reply) return;

    const home = selectUser(getState())?.homeDistrictId;
    const changed = reply.items
      .filter(each => !isCurrent(each, byDistrict))
      .sort((one, other) => Number(other.districtId === home) - Number(one.districtId === home));
    while (changed.length > 0) {
      const next = changed.splice(0, districtsAtOnce);
      const batch = await Promise.all(next.map(district => dispatch(fetchDistrict(district))));
      dispatch(facilitiesReceived(batch));
      await AsyncStorage.multiSet(
        batch.map(each => [keyOf(each.districtId), JSON.stringify(each)]),
      );
    }

    const listed = new Set(reply.items.map(({districtId}) => districtId));
    const gone = Object.keys(byDistrict).filter(districtId => !listed.has(districtId));
    dispatch(facilitiesMatched({etag: reply.etag, gone}));
    await Promise.all(gone.map(districtId => AsyncStorage.removeItem(keyOf(districtId))));
    await AsyncStorage.setItem(storageKeys.facilitiesMatched, JSON.stringify(reply));
  };
}
