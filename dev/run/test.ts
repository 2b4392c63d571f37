import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeExit, runCommand, SetupProblem } from './command';
import { findChromium } from './prerequisites';
import { startNode } from './processes';
import { isStackRunning, resetDemo, startStack } from './stack';

const VITEST = ['node_modules/vitest/vitest.mjs', 'run', '--reporter=default', '--reporter=json'];
const JEST = ['node_modules/jest/bin/jest.js', '--json', '--runTestsByPath'];

interface Tally {
  passed: number;
  failed: number;
}

function findTests(filters: string[]): string[] {
  const isWanted = (file: string) =>
    filters.length === 0 || filters.some((filter) => file.includes(path.relative('.', filter)));
  return readdirSync('tests', { recursive: true, encoding: 'utf8' })
    .map((file) => path.join('tests', file))
    .filter((file) => /\.test\.tsx?$/.test(file) && isWanted(file));
}

function kindOf(file: string) {
  return file.split(path.sep)[1];
}

async function runTests(runner: string[], files: string[]): Promise<Tally> {
  if (files.length === 0) return { passed: 0, failed: 0 };
  const folder = mkdtempSync(path.join(tmpdir(), 'tendril-'));
  beforeExit(() => rmSync(folder, { recursive: true }));
  const reportFile = path.join(folder, 'report.json');
  const [code] = await once(startNode([...runner, ...files, `--outputFile=${reportFile}`]), 'exit');

  const report = existsSync(reportFile) ? JSON.parse(readFileSync(reportFile, 'utf8')) : {};
  const { numPassedTests = 0, numFailedTests = 0 } = report;
  // A file that does not load fails the run without failing any one test.
  return { passed: numPassedTests, failed: Math.max(numFailedTests, code === 0 ? 0 : 1) };
}

runCommand(async () => {
  const filters = process.argv.slice(2);
  const files = findTests(filters);
  if (files.length === 0) throw new SetupProblem(`No test file matches ${filters.join(' or ')}.`);

  // Clean-ups run last first, so this line comes after whatever the others print.
  let summary = '';
  beforeExit(() => summary && console.log(`\n${summary}`));

  if (files.some((file) => kindOf(file) === 'site')) findChromium();
  if (files.some((file) => kindOf(file) !== 'domain') && !(await isStackRunning())) {
    await startStack({ isLive: false });
    await resetDemo();
  }

  const inNode = await runTests(
    VITEST,
    files.filter((file) => kindOf(file) !== 'app'),
  );
  const onScreens = await runTests(
    JEST,
    files.filter((file) => kindOf(file) === 'app'),
  );
  const failed = inNode.failed + onScreens.failed;
  summary = `${inNode.passed + onScreens.passed} passed, ${failed} failed`;
  return failed === 0 ? 0 : 1;
});
