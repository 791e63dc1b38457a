import type {Facility} from '@covid-health/domain';
import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface DistrictFacilities {
  districtId: string;
  revision: string;
  items: Facility[];
}

interface FacilitiesState {
  byDistrict: Record<string, DistrictFacilities>;
  /** Of the list of revisions that `byDistrict` fully matches. */
  etag: string | null;
}

const initialState: FacilitiesState = {byDistrict: {}, etag: null};

const selectAll = createSelector(
  (state: FacilitiesState) => state.byDistrict,
  byDistrict => Object.values(byDistrict).flatMap(({items}) => items),
);

export const facilitiesSlice = createSlice({
  name: 'facilities',
  initialState,
  reducers: {
    facilitiesReceived: (state, {payload}: PayloadAction<DistrictFacilities[]>) => {
      for (const district of payload) state.byDistrict[district.districtId] = district;
    },
    facilitiesMatched: (state, {payload}: PayloadAction<{etag: string | null; gone: string[]}>) => {
      state.etag = payload.etag;
      for (const districtId of payload.gone) delete state.byDistrict[districtId];
    },
  },
  selectors: {
    selectFacilityCache: state => state,
    selectFacilities: selectAll,
    selectFacility: (state, id: string | null | undefined) =>
      id ? selectAll(state).find(facility => facility.id === id) : undefined,
    selectTestCentres: createSelector(selectAll, all => all.filter(({type}) => type === 'test')),
  },
});

export const {facilitiesReceived, facilitiesMatched} = facilitiesSlice.actions;
export const {selectFacilityCache, selectFacilities, selectFacility, selectTestCentres} =
  facilitiesSlice.selectors;
