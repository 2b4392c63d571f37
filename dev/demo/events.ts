import type { Demo } from './core/demo';

export async function seedEvents(_demo: Demo) {}
