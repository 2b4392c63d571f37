import type { Instant } from '@/domain/core/time';

export const COPY_KINDS = ['email', 'sms', 'page'] as const;
export type CopyKind = (typeof COPY_KINDS)[number];
export type TemplateKind = CopyKind | 'funnel';

export const COPY_KIND_LABELS: Record<CopyKind, string> = {
  email: 'Email',
  sms: 'SMS',
  page: 'Page text',
};

export const TEMPLATE_KIND_LABELS: Record<TemplateKind, string> = {
  funnel: 'Funnel',
  ...COPY_KIND_LABELS,
};

/** Words to reuse. Only an email has a subject. */
export interface CopyTemplate {
  id: string;
  /** Null for a built-in one. */
  ownerId: string | null;
  kind: CopyKind;
  name: string;
  subject: string;
  body: string;
}

export interface OwnTemplate extends CopyTemplate {
  ownerId: string;
  updatedAt: Instant;
}

export interface TemplateCollections {
  templates: OwnTemplate;
}
