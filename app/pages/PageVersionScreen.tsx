import { PagePreview } from '@/components/pages/PagePreview';
import { Button, LoadedScreen, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { PageVersion } from '@/domain/pages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useEventOfPage, usePageVersion, useRestoreVersion } from '@/hooks/usePages';

function Version({ version }: { version: PageVersion }) {
  const { pageId, number, content, publishedAt } = version;
  const format = useFormat();
  const restore = useRestoreVersion(version);
  const event = useEventOfPage(pageId, content);
  return (
    <Screen
      title={`Version ${number}`}
      subtitle={format.dateTime(publishedAt)}
      actions={restore && <Button label="Restore" onPress={restore} compact />}
    >
      <PagePreview content={content} event={event} />
    </Screen>
  );
}

export function PageVersionScreen({ route }: ScreenProps<'PageVersion'>) {
  return (
    <LoadedScreen title="Version" noun="version" source={usePageVersion(route.params.versionId)}>
      {(version) => <Version version={version} />}
    </LoadedScreen>
  );
}
