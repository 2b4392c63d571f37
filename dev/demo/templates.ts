import type { Demo } from './core/demo';

export async function seedTemplates(_demo: Demo) {}
