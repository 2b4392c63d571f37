import { useDeferredValue, useMemo } from 'react';

import { freeSlug, pageUrlOf } from '@/domain/pages/address';
import { showsEvent } from '@/domain/pages/blocks';
import { copyOfPage } from '@/domain/pages/editing';
import { pagesQuery, pageVersionsQuery } from '@/domain/pages/queries';
import type { EventView, Page, PageContent, PageVersion } from '@/domain/pages/types';
import type { Brand } from '@/domain/workspaces/types';
import { showDone } from '@/services/toast';
import { renderPage } from '@/site/pages/page';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useDeployment } from './useDeployment';
import { useCreateDraft, useDraft, useDraftList, type DraftHandle } from './useDrafts';
import { useEventView } from './useEventView';

export function usePageList() {
  return useDraftList(pagesQuery);
}

/** The event that this is the registration page of, if any. */
export function useEventOfPage(pageId: string, content: PageContent): EventView | null {
  return useEventView(showsEvent(content) ? pageId : null);
}

/** Null until the public address is known. */
export function usePageUrl(slug: string): string | null {
  const { workspace } = useSession();
  const publicUrl = useDeployment()?.publicUrl;
  return publicUrl ? pageUrlOf(publicUrl, workspace.slug, slug) : null;
}

/** The page as the server would draw it. It lags a moment behind, so that typing never waits. */
export function usePageHtml(latest: PageContent, event: EventView | null, brand?: Brand): string {
  const { workspace } = useSession();
  const publicUrl = useDeployment()?.publicUrl ?? '';
  const content = useDeferredValue(latest);
  return useMemo(() => {
    const branded = { ...workspace, brand: brand ?? workspace.brand };
    return renderPage({ content, event, publicUrl, workspace: branded }).html;
  }, [content, event, publicUrl, workspace, brand]);
}

/** Those of the newest pages, to suggest a free one. Publishing checks against all of them. */
function useKnownSlugs(): string[] {
  return (useList(pagesQuery).value ?? []).map(({ content }) => content.slug);
}

/** Returns a function that makes a page and opens it in the editor, over its own screen. */
export function useStartPage() {
  const create = useCreateDraft('pages');
  const slugs = useKnownSlugs();
  const { replace, open } = useNavigator();
  return (content: PageContent) => {
    const pageId = create({ ...content, slug: freeSlug(content.slug, slugs) });
    replace('PageDetail', { pageId });
    open('PageEditor', { pageId });
  };
}

export function usePageActions(draft: DraftHandle<'pages'>, { id: pageId, content }: Page) {
  const call = useServer();
  const startPage = useStartPage();
  const { back } = useNavigator();

  const publish = useAction(async () => {
    await draft.flush();
    await call('publishPage', { pageId });
    showDone('Your page is live');
  });

  const unpublish = useConfirmedAction(
    {
      title: 'Unpublish this page?',
      message: 'Its link and QR code stop working until you publish it again.',
      confirmLabel: 'Unpublish',
      isDestructive: true,
    },
    () => call('unpublishPage', { pageId }),
  );

  const remove = useConfirmedAction(
    {
      title: 'Delete this page?',
      message: 'Its link, versions and results go for good. The contacts that it brought stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await draft.flush();
      await call('deletePage', { pageId });
      draft.forget();
      back();
    },
  );

  return { publish, unpublish, remove, duplicate: () => startPage(copyOfPage(content)) };
}

export function usePageVersions(pageId: string) {
  return useList(pageVersionsQuery(pageId));
}

export function usePageVersion(versionId: string) {
  return useDocument('pageVersions', versionId);
}

/** Restoring fills the draft, and keeps the page's name and address. Null for a teammate's page. */
export function useRestoreVersion({ pageId, number, content }: PageVersion) {
  const { isMine, edit } = useDraft('pages', pageId);
  const { replace } = useNavigator();
  const restore = useConfirmedAction(
    {
      title: `Restore version ${number}?`,
      message: 'It replaces your draft. Visitors see it once you publish.',
      confirmLabel: 'Restore',
    },
    async () => {
      edit(({ title, slug }) => ({ ...content, title, slug }));
      replace('PageEditor', { pageId });
    },
  );
  return isMine ? restore.run : null;
}
