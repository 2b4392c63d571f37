import DataLoader from 'dataloader';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { CollectionName, Collections } from '@/domain/collections';
import { isId } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';

import type { Server, Tenant } from './server';

export type Ref<Data extends DocumentData> = DocumentReference<Data, Data>;
/** A document as it was read, whether or not it exists. */
export type Seen<Data extends DocumentData> = DocumentSnapshot<Data, Data>;
/** A document that was read and exists. */
export type Found<Data extends DocumentData> = QueryDocumentSnapshot<Data, Data>;

/** The most values that Firestore takes in an `in` or `array-contains-any` filter. */
export const MAX_FILTER_VALUES = 30;

export function collectionAt<Data extends DocumentData>({ db }: Server, path: string) {
  return db.collection(path) as CollectionReference<Data, Data>;
}

/** A collection of the workspace that the rules let no client read. */
export function privateCollection<Data extends DocumentData>(tenant: Tenant, name: string) {
  return collectionAt<Data>(tenant, `workspaces/${tenant.workspace.id}/${name}`);
}

export function collection<Name extends CollectionName>(tenant: Tenant, name: Name) {
  return privateCollection<Collections[Name]>(tenant, name);
}

/** The document with this id, which may have come from a stranger and so is checked first. */
export function docIn<Data extends DocumentData>(
  parent: CollectionReference<Data, Data>,
  id: string,
): Ref<Data> {
  if (!isId(id)) throw new Refusal('not-found', 'There is nothing at this address');
  return parent.doc(id);
}

export function doc<Name extends CollectionName>(tenant: Tenant, name: Name, id: string) {
  return docIn(collection(tenant, name), id);
}

const readers = new WeakMap<Firestore, DataLoader<DocumentReference, DocumentSnapshot>>();

/** Reads a document afresh. Reads asked for at the same moment share one round trip. */
export function read<Data extends DocumentData>(ref: Ref<Data>): Promise<Seen<Data>> {
  const db = ref.firestore;
  const reader =
    readers.get(db) ??
    new DataLoader((refs: readonly DocumentReference[]) => db.getAll(...refs), {
      cache: false,
      maxBatchSize: 250,
      batchScheduleFn: setImmediate,
    });
  readers.set(db, reader);
  return reader.load(ref as DocumentReference) as Promise<Seen<Data>>;
}

export async function readData<Data extends DocumentData>(ref: Ref<Data>): Promise<Data | null> {
  return (await read(ref)).data() ?? null;
}

export function exists<Data extends DocumentData>(seen: Seen<Data>): seen is Found<Data> {
  return seen.exists;
}

/** Reads a document, or refuses with "This `noun` no longer exists". */
export async function readExisting<Data extends DocumentData>(ref: Ref<Data>, noun: string) {
  const seen = await read(ref);
  if (!exists(seen)) throw new Refusal('not-found', `This ${noun} no longer exists`);
  return seen;
}

export async function readList<Data extends DocumentData>(query: Query<Data, Data>) {
  return (await query.get()).docs.map((found) => found.data());
}

/** Walks a query of any size a page at a time. */
export async function* pagesOf<Data extends DocumentData>(query: Query<Data, Data>, size = 250) {
  let page = (await query.limit(size).get()).docs;
  while (page.length > 0) {
    yield page;
    page = page.length < size ? [] : (await query.startAfter(page.at(-1)).limit(size).get()).docs;
  }
}
