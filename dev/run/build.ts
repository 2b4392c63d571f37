import { existsSync, readdirSync } from 'node:fs';

import { build, context, type BuildOptions, type BuildResult } from 'esbuild';

import { SECOND } from '@/domain/core/time';

import { writeIfChanged, type Bundle } from './bundles';
import { beforeExit, SetupProblem } from './command';

// A reload takes seconds and cuts off a running request, so a burst of edits shares one.
const GATHER_EDITS = SECOND;
const GAP_BETWEEN_RELOADS = 20 * SECOND;

const SERVER_ONLY_PACKAGES = './functions/node_modules';

/** A bundle outside functions/ could not find the packages that npm keeps there, so it takes them in. */
function unhoistedPackages(): Record<string, string> {
  const names = existsSync(SERVER_ONLY_PACKAGES) ? readdirSync(SERVER_ONLY_PACKAGES) : [];
  const packages = names.filter((name) => !name.startsWith('.'));
  return Object.fromEntries(packages.map((name) => [name, `${SERVER_ONLY_PACKAGES}/${name}`]));
}

function optionsFor({ entry, file }: Bundle): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: file,
    tsconfig: 'tsconfig.json',
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: unhoistedPackages(),
    write: false,
    logLevel: 'error',
  };
}

function save(bundle: Bundle, { outputFiles: [output] = [] }: BuildResult): boolean {
  return output !== undefined && writeIfChanged(bundle.file, output.text);
}

export async function buildBundle(bundle: Bundle) {
  const result = await build(optionsFor(bundle)).catch(() => {
    throw new SetupProblem(`${bundle.entry} does not build: see the errors above.`);
  });
  save(bundle, result);
}

/** Rebuilds on edits. A build that fails is reported, and the last good one stays in use. */
export async function watchBundle(bundle: Bundle, onChange?: () => unknown) {
  let pendingSave: ReturnType<typeof setTimeout> | undefined;
  let lastReloadAt = 0;

  function reload(result: BuildResult) {
    if (!save(bundle, result)) return;
    lastReloadAt = Date.now();
    onChange?.();
  }

  function saveSoon(result: BuildResult) {
    if (result.errors.length > 0) return;
    clearTimeout(pendingSave);
    const wait = Math.max(GATHER_EDITS, lastReloadAt + GAP_BETWEEN_RELOADS - Date.now());
    pendingSave = setTimeout(() => reload(result), wait);
  }

  const builder = await context({
    ...optionsFor(bundle),
    plugins: [{ name: 'save', setup: ({ onEnd }) => onEnd(saveSoon) }],
  });
  await builder.watch();
  // The builder's own process ends with this one, and a Ctrl-C may have ended it already.
  beforeExit(() => clearTimeout(pendingSave));
}
