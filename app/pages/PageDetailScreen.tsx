import { useState } from 'react';

import { HandOverSheet } from '@/components/drafts/DraftOwnership';
import { PageOverview } from '@/components/pages/PageOverview';
import { SubmissionList } from '@/components/pages/SubmissionList';
import { VersionList } from '@/components/pages/VersionList';
import { LoadedScreen, MenuButton, optionsOf, Screen, Segments } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { nameOf } from '@/domain/pages/status';
import type { Page } from '@/domain/pages/types';
import { useDraft, type DraftHandle } from '@/hooks/useDrafts';
import { useEventOfPage, usePageActions } from '@/hooks/usePages';

const TABS = { overview: 'Overview', submissions: 'Submissions', versions: 'Versions' };

function PageDetail({ draft, page }: { draft: DraftHandle<'pages'>; page: Page }) {
  const [tab, setTab] = useState<keyof typeof TABS>('overview');
  const [isHandingOver, setIsHandingOver] = useState(false);
  const { publish, unpublish, duplicate, remove } = usePageActions(draft, page);
  const event = useEventOfPage(page.id, page.content);
  const { isMine } = draft;

  // An event's page is duplicated, handed over and deleted with its event.
  const menu = !event && (
    <MenuButton
      label="Page actions"
      actions={[
        { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
        isMine && {
          label: 'Hand over',
          icon: 'swap-horizontal-outline',
          onPress: () => setIsHandingOver(true),
        },
        isMine &&
          page.live?.isPublished && {
            label: 'Unpublish',
            icon: 'eye-off-outline',
            onPress: unpublish.run,
          },
        isMine && {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: remove.run,
        },
      ]}
    />
  );

  return (
    <Screen
      title={nameOf(page)}
      actions={menu}
      toolbar={<Segments options={optionsOf(TABS)} value={tab} onChange={setTab} />}
    >
      {tab === 'overview' && (
        <PageOverview page={page} event={event} isMine={isMine} publish={publish} />
      )}
      {tab === 'submissions' && <SubmissionList pageId={page.id} title={nameOf(page)} />}
      {tab === 'versions' && <VersionList page={page} />}
      {isHandingOver && (
        <HandOverSheet collection="pages" draft={page} onClose={() => setIsHandingOver(false)} />
      )}
    </Screen>
  );
}

export function PageDetailScreen({ route }: ScreenProps<'PageDetail'>) {
  const draft = useDraft('pages', route.params.pageId);
  return (
    <LoadedScreen title="Page" noun="page" source={draft}>
      {(page) => <PageDetail draft={draft} page={page} />}
    </LoadedScreen>
  );
}
