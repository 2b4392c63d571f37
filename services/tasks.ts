import { updateDoc } from 'firebase/firestore';

import type { Connection } from './backend';
import { docRef } from './documents';

export function setTaskDone(connection: Connection, taskId: string, done: boolean) {
  return updateDoc(docRef(connection, 'tasks', taskId), { done });
}
