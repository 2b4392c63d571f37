import { SubmissionDetails } from '@/components/pages/SubmissionDetails';
import { Loaded, Screen, ScrollBody } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSubmission } from '@/hooks/usePageResults';

export function SubmissionScreen({ route }: ScreenProps<'Submission'>) {
  return (
    <Screen title="Submission">
      <ScrollBody>
        <Loaded source={useSubmission(route.params.submissionId)} noun="submission">
          {(submission) => <SubmissionDetails submission={submission} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
