import { Banner } from '@/components/ui';
import type { SequenceDraft } from '@/domain/sequences/types';
import { useSequenceActions } from '@/hooks/useSequences';

interface Props {
  sequence: SequenceDraft;
  onEdit: () => void;
}

/** Says so whenever what is written is not what is running. */
export function StandingBanners({ sequence, onEdit }: Props) {
  const { isMine, setActive } = useSequenceActions(sequence);
  const { live, revision } = sequence;
  const review = isMine && { label: 'Review', onPress: onEdit };
  if (!live) {
    return (
      <Banner
        tone="blue"
        text="This is a draft. It sends nothing until it is activated."
        action={review}
      />
    );
  }
  return (
    <>
      {!live.active && (
        <Banner
          tone="amber"
          icon="pause-circle-outline"
          text="Nothing is sent while it is paused. Everyone keeps their place, and newcomers wait."
          action={isMine && { label: 'Resume', onPress: () => setActive.run(true) }}
        />
      )}
      {live.revision !== revision && (
        <Banner tone="blue" text="It has changes that are not published yet." action={review} />
      )}
    </>
  );
}
