import { TemplateGallery } from '@/components/pages/TemplateGallery';
import { Screen } from '@/components/ui';
import { useStartPage } from '@/hooks/usePages';

export function NewPageScreen() {
  return (
    <Screen title="New page" subtitle="Every word and look can be changed">
      <TemplateGallery onPick={useStartPage()} />
    </Screen>
  );
}
