import {
  collection,
  doc,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { CollectionName, Collections } from '@/domain/collections';
import type { ListQuery } from '@/domain/core/listQuery';

import type { Backend, Connection } from './backend';

export interface Watcher<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

export type Unwatch = () => void;

// Without a connection, Firestore answers from its own memory, often with nothing at all. Such an
// answer must never replace the saved copy, so only what the server has confirmed is passed on.
const WITH_SOURCE = { includeMetadataChanges: true };

export function docRef({ db, workspaceId }: Connection, name: CollectionName, id: string) {
  return doc(db, 'workspaces', workspaceId, name, id);
}

export function watchPath<Data>({ db }: Backend, path: string, watcher: Watcher<Data | null>) {
  return onSnapshot(doc(db, path), WITH_SOURCE, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) watcher.onValue((snapshot.data() ?? null) as Data | null);
    },
    error: watcher.onError,
  });
}

export function watchDocument<Name extends CollectionName>(
  connection: Connection,
  name: Name,
  id: string,
  watcher: Watcher<Collections[Name] | null>,
): Unwatch {
  return watchPath(connection, docRef(connection, name, id).path, watcher);
}

function toQuery<Name extends CollectionName>(connection: Connection, list: ListQuery<Name>) {
  return query(
    collection(connection.db, 'workspaces', connection.workspaceId, list.collection),
    ...(list.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    orderBy(...list.orderBy),
  );
}

export function watchList<Name extends CollectionName>(
  connection: Connection,
  list: ListQuery<Name>,
  count: number,
  watcher: Watcher<Collections[Name][]>,
): Unwatch {
  return onSnapshot(query(toQuery(connection, list), limit(count)), WITH_SOURCE, {
    next: ({ docs, metadata }) => {
      if (!metadata.fromCache) watcher.onValue(docs.map((row) => row.data() as Collections[Name]));
    },
    error: watcher.onError,
  });
}

export async function countList<Name extends CollectionName>(
  connection: Connection,
  list: ListQuery<Name>,
  upTo: number,
): Promise<number> {
  return (await getCountFromServer(query(toQuery(connection, list), limit(upTo)))).data().count;
}
