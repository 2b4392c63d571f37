import type { pageCallables } from '@/domain/pages/callables';

import type { Area } from '../core/area';
import { updateBrand } from './brand';
import { deletePage } from './deletion';
import { publishPage, unpublishPage } from './publishing';
import { pageRoutes } from './routes';
import { acceptSubmittedAddress, exportSubmissions } from './submissions';
import { eraseUnusedImages } from './unusedImages';

export const pagesArea: Area<typeof pageCallables> = {
  handlers: {
    publishPage,
    unpublishPage,
    deletePage,
    exportSubmissions,
    acceptSubmittedAddress,
    updateBrand,
  },
  routes: pageRoutes,
  hourlyJobs: [eraseUnusedImages],
};
