import type { CollectionName, Collections } from '@/domain/collections';

type KeysOfEach<Union> = Union extends unknown ? keyof Union & string : never;
type Key<Name extends CollectionName> = KeysOfEach<Collections[Name]>;
type Field<Name extends CollectionName> = Key<Name> | `${Key<Name>}.${string}`;

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
type Value = string | number | boolean | null | readonly string[];

export type Filter<Name extends CollectionName> = readonly [Field<Name>, Operator, Value];

/**
 * A list described as plain data. The app listens to it and keys its saved copy by it, and the
 * benchmark and the index test read the very same description.
 */
export interface ListQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  where?: readonly Filter<Name>[];
  orderBy: readonly [Field<Name>, 'asc' | 'desc'];
  pageSize?: number;
}

export const PAGE_SIZE = 25;
