import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { IconButton, Input, Row, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { MAX_SUBJECT_LENGTH } from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useComposer, type ComposerTarget } from '@/hooks/useComposer';

import { ChannelSwitch } from './ChannelSwitch';

const LONG_MESSAGE = 100;
const FULL_HEIGHT = 132;

export function Composer(target: ComposerTarget) {
  const { contact, conversation } = target;
  const composer = useComposer(target);
  const format = useFormat();
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const isEmail = composer.channel === 'email';
  const theirSubject = conversation?.lastEmail?.subject.replace(/^re:\s*/i, '');
  const placeholder = {
    sms: contact?.phone && `Text ${format.phone(contact.phone)}`,
    email: 'Write an email',
    messenger: 'Reply on Messenger',
  }[composer.channel];

  return (
    <>
      <ChannelSwitch
        contact={contact}
        value={composer.channel}
        blocks={composer.blocks}
        onChange={composer.switchTo}
      />
      {isEmail && (
        <Input
          label="Subject"
          placeholder={theirSubject ? `Re: ${theirSubject}` : 'Subject'}
          maxLength={MAX_SUBJECT_LENGTH}
          value={composer.subject}
          onChange={composer.setSubject}
          style={styles.subject}
        />
      )}
      <Row align="flex-end">
        <IconButton
          kind="soft"
          icon="document-text-outline"
          label="Insert template"
          onPress={() => setIsPickingTemplate(true)}
        />
        <Input
          label="Message"
          placeholder={placeholder ?? 'Write a message'}
          value={composer.body}
          hasError={composer.problem !== null}
          onChange={composer.setBody}
          style={[styles.body, composer.body.length > LONG_MESSAGE && styles.longBody]}
          multiline
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Send"
          disabled={!composer.canSend}
          onPress={composer.send}
        />
      </Row>
      {composer.problem !== null && (
        <Text variant="small" color="danger" role="alert">
          {composer.problem}
        </Text>
      )}
      {isPickingTemplate && (
        <TemplatePicker
          kind={isEmail ? 'email' : 'sms'}
          onPick={composer.insertTemplate}
          onClose={() => setIsPickingTemplate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subject: { minHeight: size.touch },
  body: { flex: 1, minHeight: size.touch, maxHeight: FULL_HEIGHT, paddingVertical: space.sm + 3 },
  longBody: { minHeight: FULL_HEIGHT },
});
