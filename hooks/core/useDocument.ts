import { useMemo } from 'react';

import type { CollectionName, Collections } from '@/domain/collections';
import { watchDocument } from '@/services/documents';
import { withEdits } from '@/store/hopefulEdits';
import { documentKey, selectSavedDocument } from '@/store/savedCopy';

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
    key: id ? documentKey(collection, id) : null,
    watch: (watcher) => watchDocument(connection, collection, id ?? '', watcher),
    recall: (state) => selectSavedDocument(state, collection, id ?? ''),
  });
  const known = id ? value : null;
  const edited = useMemo(
    () => known && withEdits(known, collection, edits),
    [known, collection, edits],
  );
  return { value: edited, error, retry };
}
