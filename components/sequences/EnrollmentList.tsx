import { Chip, ChipRow, PagedList } from '@/components/ui';
import { ENROLLMENT_STATUSES, type EnrollmentStatus } from '@/domain/sequences/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useEnrollmentList } from '@/hooks/useEnrollments';
import { useSequenceResults } from '@/hooks/useSequences';

import { EnrollmentRow } from './EnrollmentRow';
import { ENROLLMENT_PILLS } from './looks';

const EMPTY_TITLES: Record<EnrollmentStatus, string> = {
  active: 'Nobody is in this sequence',
  completed: 'Nobody has reached the end yet',
  stopped: "It hasn't stopped for anyone",
};

export function EnrollmentList({ sequenceId }: { sequenceId: string }) {
  const { enrollments, status, setStatus } = useEnrollmentList(sequenceId);
  const count = useSequenceResults(sequenceId).value;
  const { open } = useNavigator();
  const enroll = { label: 'Enroll someone', onPress: () => open('EnrollContacts', { sequenceId }) };
  return (
    <PagedList
      list={enrollments}
      header={
        <ChipRow>
          {ENROLLMENT_STATUSES.map((each) => (
            <Chip
              key={each}
              {...ENROLLMENT_PILLS[each]}
              count={count?.(each)}
              selected={each === status}
              onPress={() => setStatus(each)}
            />
          ))}
        </ChipRow>
      }
      empty={{
        icon: 'people-outline',
        title: EMPTY_TITLES[status],
        action: status === 'active' && enroll,
      }}
      renderRow={(enrollment) => (
        <EnrollmentRow title={enrollment.contactName} enrollment={enrollment} />
      )}
    />
  );
}
