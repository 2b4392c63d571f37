import { memo } from 'react';

import { ListCard } from '@/components/ui';
import { countOf } from '@/domain/core/text';
import { showsEvent } from '@/domain/pages/blocks';
import { formatConversion } from '@/domain/pages/results';
import { nameOf, statusOf } from '@/domain/pages/status';
import type { Page } from '@/domain/pages/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { usePageTotals } from '@/hooks/usePageResults';

import { STATUS_PILLS } from './statusPills';

export const PageRow = memo(function PageRow({
  page,
  selected,
}: {
  page: Page;
  selected: boolean;
}) {
  const { id, content, live } = page;
  const { open } = useNavigator();
  const totals = usePageTotals(id);
  const counts = live && totals;
  const status = statusOf(page);
  const path = `/${live?.slug ?? content.slug}`;
  return (
    <ListCard
      title={nameOf(page)}
      subtitle={showsEvent(content) ? `${path} · Event page` : path}
      status={STATUS_PILLS[status]}
      details={[
        counts && { icon: 'eye-outline', text: countOf(counts.views, 'view') },
        counts && { icon: 'person-add-outline', text: countOf(counts.signUps, 'sign-up') },
        counts && counts.views > 0 && { icon: 'trending-up', text: formatConversion(counts) },
        status === 'edited' && {
          icon: 'create-outline',
          text: 'Unpublished changes',
          color: 'amber',
        },
      ]}
      selected={selected}
      onPress={() => open('PageDetail', { pageId: id })}
    />
  );
});
