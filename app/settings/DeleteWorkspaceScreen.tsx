import { Button, Card, Icon, Row, Screen, ScrollBody, Text, TextField } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useSession } from '@/hooks/core/useSession';
import { useWorkspaceDeletionForm } from '@/hooks/useSettings';

const CONSEQUENCES: { icon: IconName; text: string }[] = [
  { icon: 'trash-outline', text: 'Every contact, message, call and payment record is erased.' },
  {
    icon: 'browsers-outline',
    text: 'Pages go offline and sequences stop. Guests of coming events are not told.',
  },
  { icon: 'call-outline', text: 'The business number is given up.' },
  { icon: 'card-outline', text: 'Open payment links can still be paid until they expire.' },
  { icon: 'people-outline', text: 'Everyone on the team loses access.' },
];

export function DeleteWorkspaceScreen() {
  const { name } = useSession().workspace;
  const form = useWorkspaceDeletionForm();
  return (
    <Screen
      title="Delete workspace"
      footer={
        <Button
          kind="danger"
          label="Delete for good"
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScrollBody>
        <Card>
          <Text variant="heading">This can't be undone</Text>
          {CONSEQUENCES.map(({ icon, text }) => (
            <Row key={icon} gap="md" align="flex-start">
              <Icon name={icon} color="danger" />
              <Text color="softText" fill>
                {text}
              </Text>
            </Row>
          ))}
        </Card>
        <TextField
          label="Business name"
          kind="name"
          hint={`Type “${name}” to confirm.`}
          {...form.field('name')}
        />
      </ScrollBody>
    </Screen>
  );
}
