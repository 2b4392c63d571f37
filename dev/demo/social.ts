import type { Demo } from './core/demo';

export async function seedSocial(_demo: Demo) {}
