import { combineReducers } from '@reduxjs/toolkit';
import { boards } from './boards';
import { connection } from './connection';
import { notice } from './notice';
import { pins } from './pins';
import { pinStates } from './pinStates';
import { scan } from './scan';
import { settings } from './settings';
import { storage } from './storage';

export const rootReducer = combineReducers({
  boards,
  pins,
  pinStates,
  settings,
  connection,
  scan,
  notice,
  storage,
});

export type RootState = ReturnType<typeof rootReducer> & { _persist?: { rehydrated: boolean } };
