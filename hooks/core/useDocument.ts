import { useMemo } from 'react';

import type { CollectionName, Collections } from '@/domain/collections';
import { watchDocument } from '@/services/documents';
import { withEdits } from '@/store/hopefulEdits';
import { selectSavedRow } from '@/store/savedCopy';

import { listKeyPrefix } from './useList';
import { useLive, type Loadable } from './useLive';
import { useConnection } from './useSession';
import { useAppSelector } from './useStore';

/** One live document with its saved copy. With no id, its value is null. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): Loadable<Collections[Name] | null> {
  type Data = Collections[Name];
  const connection = useConnection();
  const edits = useAppSelector((state) => state.hopefulEdits);
  const { value, error, retry } = useLive<Data | null>({
    key: id ? `document ${collection} ${id}` : null,
    watch: (watcher) => watchDocument(connection, collection, id ?? '', watcher),
  });
  const known = useAppSelector((state) => {
    if (!id) return null;
    if (value !== undefined) return value;
    return selectSavedRow(state, listKeyPrefix(collection), id) as Data | undefined;
  });
  const edited = useMemo(
    () => known && withEdits(known, collection, edits),
    [known, collection, edits],
  );
  return { value: edited, error, retry };
}
