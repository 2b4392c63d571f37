import { useState } from 'react';

import { Button, Column, NotLoaded, SectionHeading, Text } from '@/components/ui';
import { useActiveEnrollments } from '@/hooks/useEnrollments';

import { EnrollmentRow } from './EnrollmentRow';
import { EnrollSheet } from './EnrollSheet';

export function ContactEnrollments({ contactId }: { contactId: string }) {
  const enrollments = useActiveEnrollments(contactId);
  const [isEnrolling, setIsEnrolling] = useState(false);
  return (
    <Column gap="sm">
      <SectionHeading
        title="Active sequences"
        add={{ label: 'Enroll in sequence', onPress: () => setIsEnrolling(true) }}
      />
      {!enrollments.value && <NotLoaded source={enrollments} />}
      {enrollments.value?.length === 0 && <Text color="muted">Not in any sequence.</Text>}
      {enrollments.value?.map((enrollment) => (
        <EnrollmentRow
          key={enrollment.id}
          title={enrollment.sequenceName}
          enrollment={enrollment}
        />
      ))}
      {enrollments.hasMore && (
        <Button kind="plain" label="Show more" onPress={enrollments.loadMore} />
      )}
      {isEnrolling && <EnrollSheet contactId={contactId} onClose={() => setIsEnrolling(false)} />}
    </Column>
  );
}
