import type { Router } from 'express';
import type { InferType } from 'yup';

import type { CallableList, Output } from '@/domain/core/callable';

import type { Caller, Server, SignedInCaller } from './server';

export type Job = (server: Server) => Promise<void>;

/** A handler is reached only by someone with its callable's access, and with clean input. */
export type Handlers<List extends CallableList> = {
  [Name in keyof List]: (
    caller: List[Name]['access'] extends 'signedIn' ? SignedInCaller : Caller,
    input: InferType<List[Name]['input']>,
  ) => Promise<List[Name]['output'] extends Output<infer Value> ? Value : never>;
};

/** What one folder of the server adds to it. */
export interface Area<List extends CallableList> {
  handlers: Handlers<List>;
  /** Public addresses, served under the public URL. */
  routes?: (server: Server) => Router;
  minuteJobs?: Job[];
  hourlyJobs?: Job[];
}
