import { PickerSheet } from '@/components/ui';
import type { CopyKind, CopyTemplate } from '@/domain/templates/types';
import { useTemplatePreview } from '@/hooks/useTemplatePreview';
import { useTemplateList } from '@/hooks/useTemplates';

interface Props {
  kind: CopyKind;
  /** Gets the template with its merge fields still to be filled. */
  onPick: (template: CopyTemplate) => void;
  onClose: () => void;
}

export function TemplatePicker({ kind, onPick, onClose }: Props) {
  const templates = useTemplateList(kind);
  const { snippetOf } = useTemplatePreview();
  const options = (templates.value ?? []).map((template) => ({
    value: template,
    label: template.name,
    detail: snippetOf(template),
  }));
  return (
    <PickerSheet
      title="Insert template"
      source={templates}
      options={options}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
