import { ListCard, PagedList } from '@/components/ui';
import type { Page } from '@/domain/pages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import { usePageVersions } from '@/hooks/usePages';

export function VersionList({ page }: { page: Page }) {
  const { open } = useNavigator();
  const format = useFormat();
  const liveNumber = page.live?.isPublished ? page.live.version : null;
  return (
    <PagedList
      list={usePageVersions(page.id)}
      empty={{
        icon: 'time-outline',
        title: 'No versions yet',
        text: 'Each time you publish, a version is kept here for you to view or restore.',
      }}
      renderRow={({ id, number, publishedAt, publishedBy }) => (
        <ListCard
          title={`Version ${number}`}
          subtitle={`${format.dateTime(publishedAt)} · ${publishedBy}`}
          status={number === liveNumber ? { label: 'Live', tone: 'green' } : null}
          onPress={() => open('PageVersion', { versionId: id })}
        />
      )}
    />
  );
}
