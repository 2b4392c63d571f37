import type { Demo } from './core/demo';

export async function seedSales(_demo: Demo) {}
