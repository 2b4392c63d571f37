// What backstage.ts loads afresh after an edit, while the stand-ins keep what they remember.

export { runHourlyJobs, runMinuteJobs } from '@/functions/src/jobs';
export { createProviders } from '@/functions/src/providers';

export { seedDemo } from '../demo';
