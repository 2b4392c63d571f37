import { useState } from 'react';

import type { Funnel } from '@/domain/templates/funnels';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';

export function useCopyFunnel(funnel: Funnel) {
  const call = useServer();
  const { showSection } = useNavigator();
  const [ids] = useState(() => ({ pageId: newId(), sequenceId: newId() }));
  return useAction(async () => {
    await call('copyFunnel', { funnelId: funnel.id, ...ids });
    showDone('Both drafts are yours. Publish the page, then activate its sequence.');
    showSection('pages', ['PageDetail', { pageId: ids.pageId }]);
  });
}
