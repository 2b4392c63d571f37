import { BrandSettingsScreen } from '@/app/pages/BrandSettingsScreen';
import { NewPageScreen } from '@/app/pages/NewPageScreen';
import { PageDetailScreen } from '@/app/pages/PageDetailScreen';
import { PageEditorScreen } from '@/app/pages/PageEditorScreen';
import { PageListScreen } from '@/app/pages/PageListScreen';
import { PageVersionScreen } from '@/app/pages/PageVersionScreen';
import { SubmissionScreen } from '@/app/pages/SubmissionScreen';

import type { NavigationArea } from '../area';

export const pagesNavigation = {
  lists: { pages: PageListScreen },
  screens: {
    NewPage: { component: NewPageScreen, isWide: true },
    PageDetail: { component: PageDetailScreen },
    PageEditor: { component: PageEditorScreen, isWide: true },
    PageVersion: { component: PageVersionScreen, isWide: true },
    Submission: { component: SubmissionScreen },
    BrandSettings: { component: BrandSettingsScreen },
  },
} satisfies NavigationArea;
