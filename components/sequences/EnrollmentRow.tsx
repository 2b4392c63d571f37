import { ListCard } from '@/components/ui';
import { countOf } from '@/domain/core/text';
import type { Enrollment } from '@/domain/sequences/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useEnrollmentOutlook } from '@/hooks/useEnrollments';

import { ENROLLMENT_PILLS } from './looks';

export function EnrollmentRow({ title, enrollment }: { title: string; enrollment: Enrollment }) {
  const { id, status, currentStep, aheadStepIds } = enrollment;
  const { what, when } = useEnrollmentOutlook(enrollment);
  const { open } = useNavigator();
  return (
    <ListCard
      title={title}
      subtitle={`${currentStep} of ${countOf(currentStep + aheadStepIds.length, 'step')} done`}
      status={ENROLLMENT_PILLS[status]}
      details={[
        { icon: status === 'active' ? 'arrow-forward' : 'flag-outline', text: what },
        { icon: 'time-outline', text: when },
      ]}
      onPress={() => open('Enrollment', { enrollmentId: id })}
    />
  );
}
