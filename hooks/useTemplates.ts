import { useState } from 'react';

import { BUILT_IN_COPY } from '@/domain/templates/builtIn';
import { ownTemplatesQuery } from '@/domain/templates/queries';
import { templateSchema } from '@/domain/templates/schema';
import type { CopyKind, CopyTemplate } from '@/domain/templates/types';
import { newId } from '@/services/ids';
import { deleteTemplate, saveTemplate } from '@/services/templates';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useList, type PagedRows } from './core/useList';
import type { Loadable } from './core/useLive';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useRequireOnline } from './core/useServer';
import { useConnection } from './core/useSession';

/** The team's own templates of a kind and, once those have all been paged in, the built-in ones. */
export function useTemplateList(kind: CopyKind): PagedRows<CopyTemplate> {
  const own = useList(ownTemplatesQuery(kind));
  const builtIn = own.hasMore ? [] : BUILT_IN_COPY.filter((template) => template.kind === kind);
  return { ...own, value: [...(own.value ?? []), ...builtIn] };
}

export function useTemplate(templateId: string | undefined): Loadable<CopyTemplate | null> {
  const builtIn = BUILT_IN_COPY.find(({ id }) => id === templateId);
  const own = useDocument('templates', builtIn ? null : templateId);
  return builtIn ? { ...own, value: builtIn } : own;
}

function useSaveTemplate() {
  const connection = useConnection();
  const requireOnline = useRequireOnline();
  return async (template: Omit<CopyTemplate, 'ownerId'>) => {
    requireOnline();
    await saveTemplate(connection, template);
  };
}

export function useTemplateForm(template: CopyTemplate | null, newKind: CopyKind) {
  const save = useSaveTemplate();
  const navigator = useNavigator();
  const [id] = useState(() => template?.id ?? newId());
  const { kind = newKind, name = '', subject = '', body = '' } = template ?? {};
  const initial = { kind, name, subject, body };
  async function submit(fields: typeof initial) {
    await save({ id, ...fields });
    if (template) navigator.back();
    else navigator.replace('TemplateDetail', { templateId: id });
  }
  return useSchemaForm(templateSchema, initial, submit, { followsInitial: true });
}

export function useTemplateActions(template: CopyTemplate) {
  const save = useSaveTemplate();
  const connection = useConnection();
  const requireOnline = useRequireOnline();
  const navigator = useNavigator();
  const [copyId] = useState(newId);
  const restore = useAction(() => save(template));
  return {
    copy: useAction(async () => {
      await save({ ...template, id: copyId });
      showDone('Copied to your templates');
      navigator.replace('TemplateDetail', { templateId: copyId });
    }),
    remove: useAction(async () => {
      requireOnline();
      navigator.back();
      await deleteTemplate(connection, template.id);
      showDone('Template deleted', { label: 'Undo', onPress: restore.run });
    }),
  };
}
