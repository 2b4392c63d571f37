import type { templateCallables } from '@/domain/templates/callables';

import type { Area } from '../core/area';
import { copyFunnel } from './copyFunnel';

export const templatesArea: Area<typeof templateCallables> = { handlers: { copyFunnel } };
