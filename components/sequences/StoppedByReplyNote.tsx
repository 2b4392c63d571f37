import { Banner, Column, IconButton, Row } from '@/components/ui';
import type { Enrollment } from '@/domain/sequences/types';
import { useEnrollmentActions, useStoppedByReply } from '@/hooks/useEnrollments';

function Note({ enrollment }: { enrollment: Enrollment }) {
  const { carryOn, leaveStopped } = useEnrollmentActions(enrollment);
  return (
    <Row gap="none">
      <Column fill>
        <Banner
          tone="blue"
          icon="pause-circle-outline"
          text={`Their reply stopped the sequence “${enrollment.sequenceName}”.`}
          action={{ label: 'Resume', onPress: carryOn.run }}
        />
      </Column>
      <IconButton icon="close" color="muted" label="Leave it stopped" onPress={leaveStopped.run} />
    </Row>
  );
}

/** Says in a conversation that a reply stopped a sequence, and offers to go on with it. */
export function StoppedByReplyNote({ contactId }: { contactId: string }) {
  const enrollment = useStoppedByReply(contactId);
  return enrollment ? <Note enrollment={enrollment} /> : null;
}
