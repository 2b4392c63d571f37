import { buildBundle } from './build';
import { BUNDLES } from './bundles';
import { runCommand, SetupProblem } from './command';
import { isStackRunning, resetDemo } from './stack';

runCommand(async () => {
  if (!(await isStackRunning())) throw new SetupProblem('Start "npm run dev" first.');
  await buildBundle(BUNDLES.serverCode);
  await resetDemo();
  console.log('The demo workspace is as new.');
  return 0;
});
