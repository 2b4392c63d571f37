import DataLoader from 'dataloader';

import { MAX_FILTER_VALUES } from './documents';

const gathering = new Map<string, DataLoader<string, unknown[]>>();

/**
 * The rows that match `value`. Values asked for under one `queryName` at one moment, as by a crowd
 * signing up, share a call of `findForAll`, which gives each value's rows in the order asked.
 */
export async function shareQuery<Row>(
  queryName: string,
  value: string,
  findForAll: (values: readonly string[]) => Promise<Row[][]>,
): Promise<Row[]> {
  function run(values: readonly string[]) {
    // Whoever asks from now on gets a fresh query, and never this one's answer.
    gathering.delete(queryName);
    return findForAll(values);
  }
  const options = { maxBatchSize: MAX_FILTER_VALUES, batchScheduleFn: setImmediate };
  const loader = gathering.get(queryName) ?? new DataLoader<string, unknown[]>(run, options);
  gathering.set(queryName, loader);
  return [...(await loader.load(value))] as Row[];
}
