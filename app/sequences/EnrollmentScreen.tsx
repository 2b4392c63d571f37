import { EnrollmentSteps } from '@/components/sequences/EnrollmentSteps';
import { ENROLLMENT_PILLS } from '@/components/sequences/looks';
import { Button, IconButton, ListCard, LoadedScreen, Screen, ScrollBody } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { Enrollment } from '@/domain/sequences/types';
import { useDocument } from '@/hooks/core/useDocument';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useEnrollmentActions, useEnrollmentOutlook } from '@/hooks/useEnrollments';

function EnrollmentDetail({ enrollment }: { enrollment: Enrollment }) {
  const { contactId, sequenceId, status, mayContinue } = enrollment;
  const { stop, carryOn } = useEnrollmentActions(enrollment);
  const { what, when } = useEnrollmentOutlook(enrollment);
  const { open } = useNavigator();
  const format = useFormat();
  const actions = (
    <>
      <IconButton
        icon="chatbubbles-outline"
        label="Open conversation"
        onPress={() => open('Conversation', { contactId })}
      />
      <IconButton
        icon="person-outline"
        label="Open contact"
        onPress={() => open('ContactDetail', { contactId })}
      />
    </>
  );
  const footer = mayContinue ? (
    <Button label="Resume from the next step" busy={carryOn.isRunning} onPress={carryOn.run} />
  ) : (
    status === 'active' && (
      <Button
        kind="danger"
        label="Stop for this contact"
        busy={stop.isRunning}
        onPress={stop.run}
      />
    )
  );
  return (
    <Screen title={enrollment.contactName} actions={actions} footer={footer}>
      <ScrollBody>
        <ListCard
          title={enrollment.sequenceName}
          subtitle={`Enrolled: ${format.dateTime(enrollment.createdAt)}`}
          status={ENROLLMENT_PILLS[status]}
          details={[status !== 'active' && { icon: 'flag-outline', text: `${what} · ${when}` }]}
          onPress={() => open('SequenceDetail', { sequenceId })}
        />
        <EnrollmentSteps enrollment={enrollment} />
      </ScrollBody>
    </Screen>
  );
}

export function EnrollmentScreen({ route }: ScreenProps<'Enrollment'>) {
  const source = useDocument('enrollments', route.params.enrollmentId);
  return (
    <LoadedScreen title="Enrollment" noun="enrollment" source={source}>
      {(enrollment) => <EnrollmentDetail enrollment={enrollment} />}
    </LoadedScreen>
  );
}
