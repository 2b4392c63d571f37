import { FunnelDetailScreen } from '@/app/templates/FunnelDetailScreen';
import { TemplateDetailScreen } from '@/app/templates/TemplateDetailScreen';
import { TemplateFormScreen } from '@/app/templates/TemplateFormScreen';
import { TemplateListScreen } from '@/app/templates/TemplateListScreen';

import type { NavigationArea } from '../area';

export const templatesNavigation = {
  lists: { templates: TemplateListScreen },
  screens: {
    TemplateDetail: { component: TemplateDetailScreen },
    TemplateForm: { component: TemplateFormScreen },
    FunnelDetail: { component: FunnelDetailScreen },
  },
} satisfies NavigationArea;
