import type { Contact } from '@/domain/contacts/types';
import { fillMergeFields, mergeValuesFor, type MergeValues } from '@/domain/sequences/mergeFields';

import { useSession } from './core/useSession';

/** Returns a function that fills a text as this contact would get it from the signed-in member. */
export function useMergeFields(contact: Pick<Contact, 'name' | 'isNamed'> | null | undefined) {
  const { workspace, member } = useSession();
  const values = mergeValuesFor(contact ?? null, workspace, member.displayName);
  return (text: string, more: MergeValues = {}) => fillMergeFields(text, { ...values, ...more });
}
