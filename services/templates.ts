import { deleteDoc, setDoc } from 'firebase/firestore';

import type { CopyTemplate, OwnTemplate } from '@/domain/templates/types';

import type { Connection } from './backend';
import { docRef } from './documents';

export function saveTemplate(
  connection: Connection,
  { id, kind, name, subject, body }: Omit<CopyTemplate, 'ownerId'>,
) {
  const template: OwnTemplate = {
    id,
    kind,
    name,
    subject,
    body,
    ownerId: connection.uid,
    updatedAt: Date.now(),
  };
  return setDoc(docRef(connection, 'templates', id), template);
}

export function deleteTemplate(connection: Connection, id: string) {
  return deleteDoc(docRef(connection, 'templates', id));
}
