import type { Demo } from './core/demo';

export async function seedPages(_demo: Demo) {}
