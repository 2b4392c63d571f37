import type { Demo } from './core/demo';

export async function seedTasks(_demo: Demo) {}
