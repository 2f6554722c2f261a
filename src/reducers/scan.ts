import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanStatus } from '../services/scanner';
import type { Sighting } from '../services/transport/types';

interface ScanSlice {
  /** Null until the scan screen has asked for a scan. */
  status: ScanStatus | null;
  /** Also devices that advertise no serial service. */
  findsAll: boolean;
  /** In the order first seen or last sorted, so that no row moves under a finger. */
  sightings: Sighting[];
}

const NO_SIGNAL = -200;

const initialState: ScanSlice = { status: null, findsAll: false, sightings: [] };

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
      // A name, a service or an address may come only in some advertisements.
      known.name = payload.name ?? known.name;
      known.address = payload.address ?? known.address;
      known.moduleFamily = payload.moduleFamily ?? known.moduleFamily;
      known.rssi = payload.rssi ?? known.rssi;
    },
    findsAllChanged: (state, { payload }: PayloadAction<boolean>) => void (state.findsAll = payload),
    sortedBySignal: ({ sightings }) =>
      void sightings.sort((a, b) => (b.rssi ?? NO_SIGNAL) - (a.rssi ?? NO_SIGNAL)),
    scanCleared: () => initialState,
  },
});

export const { scanStatusChanged, moduleSighted, findsAllChanged, sortedBySignal, scanCleared } =
  slice.actions;
export const scan = slice.reducer;
