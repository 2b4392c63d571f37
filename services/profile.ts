import { updateDoc } from 'firebase/firestore';

import type { Member } from '@/domain/workspaces/types';

import type { Connection } from './backend';
import { docRef } from './documents';

export function saveProfile(
  connection: Connection,
  profile: Pick<Member, 'displayName' | 'replyAlerts'>,
) {
  return updateDoc(docRef(connection, 'members', connection.uid), profile);
}
