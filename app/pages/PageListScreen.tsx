import { PageRow } from '@/components/pages/PageRow';
import { IconButton, PagedList, Screen } from '@/components/ui';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { usePageList } from '@/hooks/usePages';

export function PageListScreen() {
  const { open } = useNavigator();
  const selectedId = useSelected('PageDetail')?.pageId;
  const add = () => open('NewPage');

  return (
    <Screen
      title="Pages"
      actions={
        <IconButton
          icon="color-palette-outline"
          label="Brand"
          onPress={() => open('BrandSettings')}
        />
      }
      create={{ label: 'New page', onPress: add }}
    >
      <PagedList
        list={usePageList()}
        empty={{
          icon: 'browsers-outline',
          title: 'No pages yet',
          text: 'A landing page turns visitors into contacts. Start from a template and publish it in minutes.',
          action: { label: 'New page', onPress: add },
        }}
        renderRow={(page) => <PageRow page={page} selected={page.id === selectedId} />}
      />
    </Screen>
  );
}
