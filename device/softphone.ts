import type { Softphone } from '@/services/device/softphone';

export const softphone: Softphone = {};
