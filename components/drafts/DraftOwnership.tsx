import { MemberPicker } from '@/components/team/MemberField';
import { Banner } from '@/components/ui';
import type { Draft, DraftCollection } from '@/domain/drafts/types';
import { useSession } from '@/hooks/core/useSession';
import { useTransferDraft } from '@/hooks/useDrafts';
import { useMemberName } from '@/hooks/useMembers';

interface Props {
  collection: DraftCollection;
  draft: Pick<Draft, 'id' | 'ownerId'>;
}

/** Says why a teammate's draft is read-only, and lets the workspace Owner take it over. */
export function ReadOnlyBanner({ collection, draft }: Props) {
  const { member, isOwner } = useSession();
  const ownerName = useMemberName(draft.ownerId) ?? 'a teammate';
  const transfer = useTransferDraft(collection, draft.id);
  if (draft.ownerId === member.id) return null;
  return (
    <Banner
      tone="grey"
      icon="lock-closed-outline"
      text={`Only ${ownerName} can edit this. Duplicate it to make your own.`}
      action={isOwner && { label: 'Take over', onPress: () => transfer.run(member.id) }}
    />
  );
}

export function HandOverSheet({ collection, draft, onClose }: Props & { onClose: () => void }) {
  const transfer = useTransferDraft(collection, draft.id);
  return (
    <MemberPicker
      title="Hand over to"
      value={draft.ownerId}
      onPick={transfer.run}
      onClose={onClose}
    />
  );
}
