import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Driver } from 'redux-remember';

import type { Backend } from '@/services/backend';
import type { Device } from '@/services/device';

import type { RootState } from './reducer';

/** What differs between the production, development and test builds of the app. */
export interface Environment {
  backend: Backend;
  device: Device;
  storage: Driver;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Environment, UnknownAction>;
