import { useState } from 'react';

import { Button, Column, OptionRow, Sheet } from '@/components/ui';
import type { Problem } from '@/domain/sequences/problems';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import type { SequenceEditor, useSequencePublishing } from '@/hooks/useSequenceEditor';

interface Props {
  editor: SequenceEditor;
  publishing: ReturnType<typeof useSequencePublishing>;
  isLive: boolean;
}

/** Publishes, or lists what is missing, each with the way to where it is put right. */
export function PublishButton({ editor, publishing, isLive }: Props) {
  const { problems, publish, hasChanges } = publishing;
  const [isListing, setIsListing] = useState(false);
  const isOnline = useIsOnline();
  const { open } = useNavigator();
  const publishLabel = hasChanges ? 'Publish' : 'Published';

  function goTo({ place }: Problem) {
    setIsListing(false);
    if (place === 'channels') open('ChannelSettings');
    if (place === 'business') open('BusinessSettings');
    if (typeof place === 'object') editor.openStep(place.stepId);
  }

  return (
    <>
      <Button
        label={isLive ? publishLabel : 'Activate'}
        busy={publish.isRunning}
        disabled={!isOnline || !hasChanges}
        onPress={problems.length > 0 ? () => setIsListing(true) : publish.run}
        compact
      />
      {isListing && (
        <Sheet title="Before this can run" onClose={() => setIsListing(false)}>
          <Column gap="none">
            {problems.map((problem) => (
              <OptionRow
                key={problem.message}
                icon="alert-circle-outline"
                label={problem.message}
                onPress={() => goTo(problem)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
