import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true},
  reducers: {
    networkChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.online = payload;
    },
  },
  selectors: {selectOnline: state => state.online},
});

export const {networkChanged} = connectionSlice.actions;
export const {selectOnline} = connectionSlice.selectors;
