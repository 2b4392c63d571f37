import type { Router } from 'express';
import type { ComponentChildren } from 'preact';

import type { Instant } from '@/domain/core/time';

import type { Faults } from './faults';
import type { SentLog } from './sentLog';

/** What every stand-in is given. */
export interface StandInContext {
  /** Where the server reaches this stand-in's `routes`. */
  url: string;
  /** The same place as a person's browser reaches it, which differs on a phone. */
  browserUrl: string;
  /** True in `npm run dev`, where a stand-in also acts by itself. In tests it waits to be asked. */
  isLive: boolean;
  now: () => Instant;
  sent: SentLog;
  faults: Faults;
  /**
   * Posts to a path of the public site, and rejects unless the site accepts it. Never await this
   * while answering the server: the Functions emulator runs one request at a time. Use `later`.
   */
  postWebhook: (path: string, request: RequestInit) => Promise<string>;
  /** Does something after a delay, unless the stand-ins have been stopped by then. */
  later: (milliseconds: number, work: () => unknown) => void;
}

/** Handles a form of the simulator page, and returns a line that says what happened. */
export type Action = (fields: Record<string, string | undefined>) => string | Promise<string>;

/** A tab of the simulator page. */
export interface Panel {
  title: string;
  render: () => ComponentChildren;
  actions: Record<string, Action>;
}

export interface StandIn<Control = unknown> {
  /** Its section of the configuration that `createProviders` takes. Null is "not connected". */
  config?: object | null;
  /** Served under `url`, with bodies parsed and their bytes kept for `rawBodyOf`. */
  routes?: Router;
  panel?: Panel;
  /** What tests and the demo data can make it do. */
  control: Control;
  stop?: () => unknown;
}

/** Checks a stand-in's shape while its control keeps its own type. */
export function defineStandIn<Control>(standIn: StandIn<Control>): StandIn<Control> {
  return standIn;
}
