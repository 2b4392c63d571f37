import type { draftCallables } from '@/domain/drafts/callables';

import type { Area } from '../core/area';
import { transferDraft } from './drafts';

export const draftsArea: Area<typeof draftCallables> = { handlers: { transferDraft } };
