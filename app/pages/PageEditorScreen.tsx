import { ReadOnlyBanner } from '@/components/drafts/DraftOwnership';
import { SAVE_STATE_LABELS } from '@/components/drafts/saveStateLabels';
import { EditorPanes } from '@/components/pages/editor/EditorPanes';
import { PublishChecklist } from '@/components/pages/editor/PublishChecklist';
import { PagePreview } from '@/components/pages/PagePreview';
import { ShareCard } from '@/components/pages/ShareCard';
import { FormSequenceCard } from '@/components/sequences/FormSequenceCard';
import { Button, LoadedScreen, Screen, Sheet, Text } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { nameOf, statusOf } from '@/domain/pages/status';
import type { Page } from '@/domain/pages/types';
import { useIsOnline } from '@/hooks/core/useStore';
import { useDraft, type DraftHandle } from '@/hooks/useDrafts';
import { usePageEditor } from '@/hooks/usePageEditor';
import { usePagePublishing } from '@/hooks/usePagePublishing';
import { useEventOfPage } from '@/hooks/usePages';

function PageEditor({ draft, page }: { draft: DraftHandle<'pages'>; page: Page }) {
  const isOnline = useIsOnline();
  const event = useEventOfPage(page.id, page.content);
  const editor = usePageEditor(draft.edit, page.content);
  const publishing = usePagePublishing(draft, page);
  const { publish, outcome, dismiss } = publishing;
  const isUpToDate = statusOf(page) === 'published';

  return (
    <Screen
      title={nameOf(page)}
      subtitle={SAVE_STATE_LABELS[draft.saveState]}
      actions={
        <Button
          label={isUpToDate ? 'Published' : 'Publish'}
          busy={publish.isRunning}
          disabled={isUpToDate || !isOnline}
          onPress={() => publish.run(page.content)}
          compact
        />
      }
    >
      <EditorPanes page={page} event={event} editor={editor} publishing={publishing} />
      {outcome?.kind === 'unfinished' && (
        <PublishChecklist editor={editor} publishing={publishing} />
      )}
      {outcome?.kind === 'live' && (
        <Sheet title="Your page is live" onClose={dismiss}>
          <Text color="softText">
            Anyone with the link can see it. Later changes stay in your draft until you publish
            again.
          </Text>
          <ShareCard title={nameOf(page)} slug={outcome.slug} />
          <FormSequenceCard pageId={page.id} onLeave={dismiss} />
        </Sheet>
      )}
    </Screen>
  );
}

function TeammatesPage({ page }: { page: Page }) {
  const event = useEventOfPage(page.id, page.content);
  return (
    <Screen title={nameOf(page)} toolbar={<ReadOnlyBanner collection="pages" draft={page} />}>
      <PagePreview content={page.content} event={event} />
    </Screen>
  );
}

export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>) {
  const draft = useDraft('pages', route.params.pageId);
  return (
    <LoadedScreen title="Edit page" noun="page" source={draft}>
      {(page) =>
        draft.isMine ? <PageEditor draft={draft} page={page} /> : <TeammatesPage page={page} />
      }
    </LoadedScreen>
  );
}
