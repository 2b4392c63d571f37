import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** The backend as one member of one workspace uses it. */
export interface Connection extends Backend {
  workspaceId: string;
  uid: string;
}

export function connectBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}
