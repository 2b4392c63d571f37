import {
  businessSchema,
  emailSenderSchema,
  workspaceDeletionSchema,
} from '@/domain/workspaces/callables';
import { firstMessageQuery } from '@/domain/workspaces/queries';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useFormat, useNow } from './core/useFormat';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer, useServerAnswer } from './core/useServer';
import { useSession } from './core/useSession';

export function useBusinessForm() {
  const call = useServer();
  const navigator = useNavigator();
  const { name, country, timezone, currency, postalAddress } = useSession().workspace;
  const initial = { name, country, timezone, currency, postalAddress };

  async function save(details: typeof initial) {
    await call('updateBusiness', details);
    navigator.back();
    showDone('Business details saved');
  }
  return useSchemaForm(businessSchema, initial, save, { followsInitial: true });
}

export function useEmailSenderForm() {
  const call = useServer();
  const navigator = useNavigator();
  const { senderName } = useSession().workspace;
  return useSchemaForm(emailSenderSchema, { senderName }, async (sender) => {
    await call('setEmailSender', sender);
    navigator.back();
  });
}

/** The app leaves the workspace by itself, as soon as the server has closed it. */
export function useWorkspaceDeletionForm() {
  const call = useServer();
  const { workspace } = useSession();
  return useSchemaForm(workspaceDeletionSchema, { name: '' }, async (confirmation) => {
    await call('deleteWorkspace', confirmation);
    showDone(`${workspace.name} was deleted`);
  });
}

/** Asked again as time passes, since the day's sending goes on. */
export function useChannelStates() {
  return useServerAnswer('getChannelStates', {}, useNow());
}

export function useHasNoMessages(): boolean {
  return useList(firstMessageQuery).value?.length === 0;
}

export function useFreeNumbers(onChosen: () => void) {
  const call = useServer();
  const confirm = useConfirm();
  const format = useFormat();
  const { centralNumber } = useSession().workspace;
  const numbers = useServerAnswer('listFreeNumbers', {});

  const choose = useAction(async (number: string) => {
    const isSure = await confirm({
      title: `Use ${format.phone(number)}?`,
      message: centralNumber
        ? `You give up ${format.phone(centralNumber)} for good. Texts and calls to it will no longer reach you.`
        : 'Customers will see this number on your texts and calls.',
      confirmLabel: 'Use this number',
      isDestructive: centralNumber !== null,
    });
    if (!isSure) return;
    await call('chooseBusinessNumber', { number }).catch((error: unknown) => {
      // Another business may have taken it since it was listed.
      numbers.retry();
      throw error;
    });
    onChosen();
  });
  return { numbers, choose };
}
