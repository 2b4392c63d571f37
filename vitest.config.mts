import { defineConfig } from 'vitest/config';

import { EMULATOR_ENV } from './dev/server/emulatorEnv';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  esbuild: { jsx: 'automatic' },
  test: {
    include: ['tests/{domain,rules,server,site}/**/*.test.{ts,tsx}'],
    globals: true,
    env: EMULATOR_ENV,
    // Every test has a project and stand-ins of its own, so files can share the loaded modules.
    isolate: false,
    // A test spends half its time waiting for the emulator, so this pays even on two cores.
    minWorkers: 2,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
