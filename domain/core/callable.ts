import type { AnySchema } from 'yup';

/** Who may call: anyone signed in, any active member of the workspace, or its Owner. */
export type Access = 'signedIn' | 'member' | 'owner';

export interface Output<Value> {
  readonly value?: Value;
}

/** Declares a callable's result. It carries a type and nothing else. */
export function returns<Value = void>(): Output<Value> {
  return {};
}

export type CallableList = Record<
  string,
  { access: Access; input: AnySchema; output: Output<unknown> }
>;
