import { IconTile, ListCard, PagedList, ScrollBody } from '@/components/ui';
import { CHANNEL_ICONS, type IconName } from '@/constants/icons';
import { SECTIONS } from '@/constants/sections';
import { lengthLabel } from '@/domain/sequences/wording';
import { FUNNELS } from '@/domain/templates/funnels';
import type { CopyKind } from '@/domain/templates/types';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useTemplatePreview } from '@/hooks/useTemplatePreview';
import { useTemplateList } from '@/hooks/useTemplates';

const KIND_ICONS: Record<CopyKind, IconName> = { ...CHANNEL_ICONS, page: 'document-text-outline' };

export function CopyTemplateList({ kind }: { kind: CopyKind }) {
  const templates = useTemplateList(kind);
  const { member } = useSession();
  const { open } = useNavigator();
  const { snippetOf } = useTemplatePreview();
  const selectedId = useSelected('TemplateDetail')?.templateId;
  return (
    <PagedList
      list={templates}
      empty={{ icon: KIND_ICONS[kind], title: 'No templates yet' }}
      renderRow={(template) => (
        <ListCard
          leading={<IconTile name={KIND_ICONS[kind]} />}
          title={template.name}
          subtitle={snippetOf(template)}
          status={
            template.ownerId
              ? {
                  label: template.ownerId === member.id ? 'Yours' : 'Team',
                  tone: 'blue',
                  plain: true,
                }
              : null
          }
          selected={template.id === selectedId}
          onPress={() => open('TemplateDetail', { templateId: template.id })}
        />
      )}
    />
  );
}

export function FunnelList() {
  const { open } = useNavigator();
  const selectedId = useSelected('FunnelDetail')?.funnelId;
  return (
    <ScrollBody>
      {FUNNELS.map(({ id, name, summary, sequence }) => (
        <ListCard
          key={id}
          title={name}
          subtitle={summary}
          details={[
            { icon: SECTIONS.pages.icon, text: 'A page' },
            { icon: SECTIONS.sequences.icon, text: lengthLabel(sequence.steps) },
          ]}
          selected={id === selectedId}
          onPress={() => open('FunnelDetail', { funnelId: id })}
        />
      ))}
    </ScrollBody>
  );
}
