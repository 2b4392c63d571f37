import { CopyTemplateList, FunnelList } from '@/components/templates/TemplateLists';
import { optionsOf, Screen, Segments } from '@/components/ui';
import { TEMPLATE_KIND_LABELS, type TemplateKind } from '@/domain/templates/types';
import { useKeptState } from '@/hooks/core/useKeptState';
import { useNavigator } from '@/hooks/core/useNavigator';

export function TemplateListScreen() {
  const [kind, setKind] = useKeptState<TemplateKind>('templates.kind', 'funnel');
  const { open } = useNavigator();
  return (
    <Screen
      title="Templates"
      toolbar={
        <Segments options={optionsOf(TEMPLATE_KIND_LABELS)} value={kind} onChange={setKind} />
      }
      create={{
        label: 'New template',
        onPress: () => open('TemplateForm', kind === 'funnel' ? {} : { kind }),
      }}
    >
      {kind === 'funnel' ? <FunnelList /> : <CopyTemplateList key={kind} kind={kind} />}
    </Screen>
  );
}
