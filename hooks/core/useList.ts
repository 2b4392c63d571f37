import { useMemo, useState } from 'react';

import type { CollectionName, Collections } from '@/domain/collections';
import { PAGE_SIZE, type ListQuery } from '@/domain/core/listQuery';
import { countList, watchList } from '@/services/documents';
import { withEdits } from '@/store/hopefulEdits';
import { listKeyPrefix } from '@/store/savedCopy';

import { once, useLive, type Loadable } from './useLive';
import { useConnection } from './useSession';
import { useAppSelector, useIsOnline } from './useStore';

const SAVED_PAGES = 4;
const MAX_COUNTED = 1_000_000;

export interface PagedRows<Row> extends Loadable<Row[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** A live, paged list with its saved copy. The query may be a new object at every render. */
export function useList<Name extends CollectionName>(
  query: ListQuery<Name> | null,
): PagedRows<Collections[Name]> {
  const connection = useConnection();
  const isOnline = useIsOnline();
  const edits = useAppSelector((state) => state.hopefulEdits);
  const key = query && listKeyPrefix(query.collection) + JSON.stringify(query);
  const pageSize = query?.pageSize ?? PAGE_SIZE;
  const [asked, setAsked] = useState({ key, count: pageSize });
  const count = asked.key === key ? asked.count : pageSize;

  const { value, error, retry } = useLive<Collections[Name][]>({
    key,
    version: count,
    watch: (watcher) => (query ? watchList(connection, query, count, watcher) : () => {}),
    trim: (rows) => rows.slice(0, pageSize * SAVED_PAGES),
  });
  const collection = query?.collection;
  const rows = useMemo(
    () => collection && value?.map((row) => withEdits(row, collection, edits)),
    [value, collection, edits],
  );

  const hasMore = isOnline && (value?.length ?? 0) >= count;
  const loadMore = () => {
    if (hasMore) setAsked({ key, count: count + pageSize });
  };
  return { value: rows, error, retry, hasMore, loadMore };
}

/** How many rows a list has, counted anew when `version` changes. Each 1,000 cost one read. */
export function useCount<Name extends CollectionName>(
  query: ListQuery<Name> | null,
  { version, upTo = MAX_COUNTED }: { version?: unknown; upTo?: number } = {},
): number | undefined {
  const connection = useConnection();
  return useLive<number>({
    key: query && `count ${upTo} ${JSON.stringify(query)}`,
    version,
    watch: once(async () => (query ? countList(connection, query, upTo) : 0)),
  }).value;
}
