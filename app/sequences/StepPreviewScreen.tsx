import { StepPreview } from '@/components/sequences/editor/StepPreview';
import { EmptyState, LoadedScreen, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { timeLabel } from '@/domain/sequences/wording';
import { useDraft } from '@/hooks/useDrafts';

export function StepPreviewScreen({ route }: ScreenProps<'StepPreview'>) {
  const { sequenceId, stepId } = route.params;
  return (
    <LoadedScreen title="Preview" noun="sequence" source={useDraft('sequences', sequenceId)}>
      {({ content }) => {
        const step = content.steps.find(({ id }) => id === stepId);
        return (
          <Screen title="Preview" subtitle={step && timeLabel(content.steps, stepId)}>
            {step ? (
              <StepPreview content={content} step={step} />
            ) : (
              <EmptyState icon="trash-outline" title="This step no longer exists" />
            )}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
