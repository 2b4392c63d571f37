import type { ReactNode } from 'react';

import { Banner, EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/hooks/core/useSession';

/** Members have no way into these screens, but an owner can be made a member while one is open. */
export function OwnerOnlyScreen({ title, children }: { title: string; children: ReactNode }) {
  if (useSession().isOwner) return children;
  return (
    <Screen title={title}>
      <EmptyState icon="lock-closed-outline" title="Only the Owner can see this" />
    </Screen>
  );
}

/** Tells a member why what they see is read-only. */
export function OwnerOnlyNote({ what }: { what: string }) {
  if (useSession().isOwner) return null;
  return <Banner tone="grey" icon="lock-closed-outline" text={`Only the Owner can ${what}.`} />;
}
