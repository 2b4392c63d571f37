import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Bundle {
  entry: string;
  file: string;
}

const CACHE_FOLDER = 'node_modules/.cache/tendril';

export const BUNDLES = {
  functions: { entry: 'dev/functions/index.ts', file: 'dev/functions/lib/index.js' },
  backstage: { entry: 'dev/run/backstage.ts', file: `${CACHE_FOLDER}/backstage.cjs` },
  serverCode: { entry: 'dev/run/serverCode.ts', file: `${CACHE_FOLDER}/serverCode.cjs` },
} satisfies Record<string, Bundle>;

/** Every write sets off a reload, so a file is replaced whole and only if it would differ. */
export function writeIfChanged(file: string, content: string): boolean {
  if (existsSync(file) && readFileSync(file, 'utf8') === content) return false;
  const draft = path.join(path.dirname(file), `.draft-${process.pid}`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, content);
  renameSync(draft, file);
  return true;
}
