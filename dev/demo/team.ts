import type { Demo } from './core/demo';

export async function seedTeam(_demo: Demo) {}
