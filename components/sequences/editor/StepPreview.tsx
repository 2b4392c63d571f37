import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { ContactField } from '@/components/contacts/ContactField';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  PhoneField,
  Row,
  ScrollBody,
  Text,
} from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { describeTextSize, measureText } from '@/domain/sequences/textParts';
import type { SequenceContent, Step } from '@/domain/sequences/types';
import { senderNameOf } from '@/domain/workspaces/types';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import { useFormat } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles } from '@/hooks/core/useTheme';
import { useDeployment } from '@/hooks/useDeployment';
import { useStepPreview, useStepTest } from '@/hooks/useStepPreview';
import { businessOf } from '@/site/business';
import { renderEmail } from '@/site/email';

/** Between a phone's mail app and a desktop's, so that it reads well scaled to either pane. */
const EMAIL_WIDTH = 440;

interface Words {
  subject: string;
  body: string;
}

function EmailPreview({ subject, body: typedBody }: Words) {
  const styles = useStyles();
  const { HtmlView } = useEnvironment().device;
  const { workspace } = useSession();
  const business = businessOf(workspace, useDeployment()?.publicUrl ?? '');
  const body = useDeferredValue(typedBody);
  return (
    <Card style={styles.email}>
      <Column gap="none" style={styles.envelope}>
        <Text variant="strong">{subject || 'No subject yet'}</Text>
        <Text variant="small" color="muted">
          From {senderNameOf(workspace)}
        </Text>
      </Column>
      <HtmlView
        pageWidth={EMAIL_WIDTH}
        html={renderEmail({ business, subject: '', body, unsubscribeUrl: '#' }).html}
      />
    </Card>
  );
}

function TextPreview({ body }: { body: string }) {
  const styles = useStyles();
  const { name, centralNumber } = useSession().workspace;
  const format = useFormat();
  return (
    <Card>
      <Text variant="caption" color="muted" centered>
        {centralNumber ? format.phone(centralNumber) : name}
      </Text>
      <View style={styles.bubble}>
        <Text color={body ? 'text' : 'muted'}>{body || 'Nothing written yet'}</Text>
      </View>
      <Text variant="small" color="muted">
        {describeTextSize(measureText(body))}
      </Text>
    </Card>
  );
}

function TaskPreview({ title }: { title: string }) {
  return (
    <Card>
      <Row gap="md">
        <Icon name="ellipse-outline" size={28} color="outline" />
        <Column gap="none" fill>
          <Text variant="strong">{title || 'Nothing written yet'}</Text>
          <Text variant="small" color="muted">
            Appears in Tasks, due the same day
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function TestSender({ channel, words }: { channel: 'email' | 'sms'; words: Words }) {
  const form = useStepTest(channel, words);
  const isOnline = useIsOnline();
  return (
    <>
      {channel === 'sms' && <PhoneField label="Your mobile number" {...form.field('phone')} />}
      <Button
        kind="secondary"
        icon="paper-plane-outline"
        label="Send a test to myself"
        busy={form.isSubmitting}
        disabled={!isOnline || !words.body}
        onPress={form.submit}
      />
    </>
  );
}

export function StepPreview({ content, step }: { content: SequenceContent; step: Step }) {
  const { contact, chooseContact, words, bodyAsSent, skipReason } = useStepPreview(content, step);
  const { channel } = step;
  return (
    <ScrollBody>
      <ContactField label="Preview as" value={contact?.id ?? null} onChange={chooseContact} />
      {skipReason && <Banner tone="amber" title="This step would skip them" text={skipReason} />}
      {channel === 'email' && <EmailPreview {...words} />}
      {channel === 'sms' && <TextPreview body={bodyAsSent} />}
      {channel === 'task' && <TaskPreview title={words.body} />}
      {channel !== 'task' && <TestSender key={channel} channel={channel} words={words} />}
    </ScrollBody>
  );
}

const useStyles = makeStyles((palette) => ({
  email: { flexGrow: 1, minHeight: 360, gap: 0, padding: 0, overflow: 'hidden' },
  envelope: { padding: space.lg, borderBottomWidth: 1, borderBottomColor: palette.border },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet - space.xs,
    borderBottomLeftRadius: space.xs,
    backgroundColor: palette.track,
  },
}));
