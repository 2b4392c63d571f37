import { useMemo } from 'react';

import { EmptyState } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { SECTIONS, type Section } from '@/constants/sections';
import { PaneContext, type Pane } from '@/hooks/core/useNavigator';
import { useLayout } from '@/hooks/core/useTheme';

import { SECTION_LISTS } from './screens';

export function SectionList({
  section,
  selected,
}: {
  section: Section;
  selected?: Pane['selected'];
}) {
  const List = SECTION_LISTS[section];
  const pane = useMemo<Pane>(() => ({ place: 'list', selected }), [selected]);
  return (
    <PaneContext value={pane}>
      <List />
    </PaneContext>
  );
}

/** The bottom of the stack: the list on a phone, and on a tablet the empty pane beside it. */
export function SectionScreen({ route }: ScreenProps<'Section'>) {
  const { section } = route.params;
  const { isTablet } = useLayout();
  const { icon, hint } = SECTIONS[section];
  return isTablet ? <EmptyState icon={icon} title={hint} /> : <SectionList section={section} />;
}
