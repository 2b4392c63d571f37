import { MergeTextField } from '@/components/sequences/MergeTextField';
import { FormScreen, LoadedScreen, optionsOf, Segments, TextField } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { COMMON_FIELDS } from '@/domain/sequences/mergeFields';
import { COPY_KIND_LABELS, type CopyKind, type CopyTemplate } from '@/domain/templates/types';
import { useTemplate, useTemplateForm } from '@/hooks/useTemplates';

function TemplateForm({ template, newKind }: { template: CopyTemplate | null; newKind: CopyKind }) {
  const form = useTemplateForm(template, newKind);
  const { kind } = form.values;
  return (
    <FormScreen
      title={template ? 'Edit template' : 'New template'}
      form={form}
      saveLabel="Save template"
    >
      {!template && <Segments options={optionsOf(COPY_KIND_LABELS)} {...form.field('kind')} />}
      <TextField label="Template name" {...form.field('name')} />
      {kind === 'email' && (
        <MergeTextField label="Subject" fields={COMMON_FIELDS} {...form.field('subject')} />
      )}
      {kind === 'page' ? (
        <TextField
          label="Text"
          hint="Write **bold** and *italics*, and start a list's lines with a dash."
          multiline
          {...form.field('body')}
        />
      ) : (
        <MergeTextField label="Message" fields={COMMON_FIELDS} multiline {...form.field('body')} />
      )}
    </FormScreen>
  );
}

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>) {
  const { templateId, kind = 'email' } = route.params;
  const source = useTemplate(templateId);
  if (!templateId) return <TemplateForm template={null} newKind={kind} />;
  return (
    <LoadedScreen title="Edit template" noun="template" source={source}>
      {(template) => <TemplateForm template={template} newKind={kind} />}
    </LoadedScreen>
  );
}
