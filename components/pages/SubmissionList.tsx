import { Avatar, Button, ListCard, PagedList, Row, Text } from '@/components/ui';
import { countOf, tidyLine } from '@/domain/core/text';
import { DIRECT_SOURCE } from '@/domain/pages/results';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSubmissionList } from '@/hooks/usePageResults';

export function SubmissionList({ pageId, title }: { pageId: string; title: string }) {
  const { submissions, count, exportCsv } = useSubmissionList(pageId, title);
  const { open } = useNavigator();
  const format = useFormat();
  const header = count ? (
    <Row>
      <Text variant="strong" fill>
        {countOf(count, 'sign-up')}
      </Text>
      <Button
        kind="secondary"
        icon="download-outline"
        label="Export CSV"
        busy={exportCsv.isRunning}
        onPress={exportCsv.run}
        compact
      />
    </Row>
  ) : null;

  return (
    <PagedList
      list={submissions}
      header={header}
      empty={{
        icon: 'person-add-outline',
        title: 'No sign-ups yet',
        text: 'Publish the page and share its link. Everyone who fills in the form appears here.',
      }}
      renderRow={({ id, name, contactName, email, phone, answers, trafficSource, createdAt }) => (
        <ListCard
          leading={<Avatar name={name || contactName} />}
          title={name || contactName}
          subtitle={
            tidyLine(answers.map(({ answer }) => answer).join(' · ')) ||
            (email ?? (phone && format.phone(phone)))
          }
          details={[
            { icon: 'time-outline', text: format.dateTime(createdAt) },
            { icon: 'navigate-outline', text: trafficSource ?? DIRECT_SOURCE },
          ]}
          onPress={() => open('Submission', { submissionId: id })}
        />
      )}
    />
  );
}
