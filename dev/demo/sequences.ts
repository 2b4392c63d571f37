import type { Demo } from './core/demo';

export async function seedSequences(_demo: Demo) {}
