import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanStatus } from '../services/scanner';
import type { Sighting } from '../services/transport/types';

interface ScanSlice {
  /** Null until the scan screen has asked for a scan. */
  status: ScanStatus | null;
  /** In the order first seen, so that no row moves under a finger. */
  sightings: Sighting[];
}

const initialState: ScanSlice = { status: null, sightings: [] };

const slice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStatusChanged(state, { payload }: PayloadAction<ScanStatus>) {
      state.status = payload;
      if (payload === 'scanning') for (const sighting of state.sightings) sighting.rssi = null;
    },
    moduleSighted({ sightings }, { payload }: PayloadAction<Sighting>) {
      const known = sightings.find(({ deviceId }) => deviceId === payload.deviceId);
      if (!known) return void sightings.push(payload);
      // A name or an address may come only in some advertisements.
      known.name = payload.name ?? known.name;
      known.address = payload.address ?? known.address;
      known.rssi = payload.rssi ?? known.rssi;
    },
    scanCleared: () => initialState,
  },
});

export const { scanStatusChanged, moduleSighted, scanCleared } = slice.actions;
export const scan = slice.reducer;
