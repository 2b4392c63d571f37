import { MessagePreview } from '@/components/templates/MessagePreview';
import { PageTextPreview } from '@/components/templates/PageTextPreview';
import { Button, IconButton, LoadedScreen, Screen, ScrollBody, Text } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { COPY_KIND_LABELS, type CopyTemplate } from '@/domain/templates/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useTemplate, useTemplateActions } from '@/hooks/useTemplates';

function TemplateDetail({ template }: { template: CopyTemplate }) {
  const { open } = useNavigator();
  const { copy, remove } = useTemplateActions(template);
  const isMine = template.ownerId === useSession().member.id;
  return (
    <Screen
      title={template.name}
      subtitle={`${COPY_KIND_LABELS[template.kind]} template`}
      actions={
        isMine && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label="Delete template"
            onPress={remove.run}
          />
        )
      }
      footer={
        isMine ? (
          <Button label="Edit" onPress={() => open('TemplateForm', { templateId: template.id })} />
        ) : (
          <Button label="Use" busy={copy.isRunning} onPress={copy.run} />
        )
      }
    >
      {template.kind === 'page' ? (
        <PageTextPreview template={template} />
      ) : (
        <ScrollBody>
          <MessagePreview subject={template.subject} body={template.body} />
          <Text variant="small" color="muted">
            Shown as if it were sent to you. Insert it from a conversation or a sequence step.
          </Text>
        </ScrollBody>
      )}
    </Screen>
  );
}

export function TemplateDetailScreen({ route }: ScreenProps<'TemplateDetail'>) {
  return (
    <LoadedScreen title="Template" noun="template" source={useTemplate(route.params.templateId)}>
      {(template) => <TemplateDetail template={template} />}
    </LoadedScreen>
  );
}
