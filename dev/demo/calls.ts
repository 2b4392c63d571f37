import type { Demo } from './core/demo';

export async function seedCalls(_demo: Demo) {}
