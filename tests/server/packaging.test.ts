// What is deployed is functions/package.json and one bundle, with no repository around them.

import { execFile } from 'node:child_process';
import { isBuiltin } from 'node:module';
import { promisify } from 'node:util';

import { build } from 'esbuild';

import manifest from '@/functions/package.json';

const { metafile, outputFiles } = await build({
  entryPoints: ['functions/src/index.ts'],
  bundle: true,
  platform: 'node',
  packages: 'external',
  metafile: true,
  write: false,
});

test('the server is built from its own folder, domain/ and site/ alone', () => {
  const folders = new Set(Object.keys(metafile.inputs).map((file) => file.split('/')[0]));

  expect([...folders].sort()).toEqual(['domain', 'functions', 'site']);
});

test('the server lists exactly the packages that it imports', () => {
  const packages = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.filter(({ path }) => !isBuiltin(path)))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);

  expect([...new Set(packages)].sort()).toEqual(Object.keys(manifest.dependencies).sort());
});

test('the server loads without its settings, as it must for a deploy to find its functions', async () => {
  const node = promisify(execFile)(process.execPath, ['-'], { cwd: 'functions' });
  node.child.stdin.end(`${outputFiles[0].text}\nconsole.log(Object.keys(module.exports).join())`);

  expect((await node).stdout.trim()).toBe(
    'api,deliverMessage,deliverTeamMessage,hourlyJobs,minuteJobs,site',
  );
});
