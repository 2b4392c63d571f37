import type { CopyKind } from '@/domain/templates/types';

export type TemplateRoutes = {
  TemplateDetail: { templateId: string };
  TemplateForm: { templateId?: string; kind?: CopyKind };
  FunnelDetail: { funnelId: string };
};
