import { ContactLink } from '@/components/contacts/ContactLink';
import { Banner, Card, Column, SectionHeading, Text } from '@/components/ui';
import { DIRECT_SOURCE } from '@/domain/pages/results';
import type { Submission } from '@/domain/pages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useOfferedAddresses } from '@/hooks/usePageResults';

function Fact({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <Column gap="none">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}

function OfferedAddresses({ submission }: { submission: Submission }) {
  const { offered, accept } = useOfferedAddresses(submission);
  return offered.map((field) => (
    <Banner
      key={field}
      tone="blue"
      title={`This ${field} isn't on the contact`}
      text="Anyone can fill in a form, so add it only if you know that it's theirs."
      action={{ label: `Add ${field}`, onPress: () => accept.run(field) }}
    />
  ));
}

export function SubmissionDetails({ submission }: { submission: Submission }) {
  const { contactId, contactName, name, email, phone, textConsent, answers } = submission;
  const format = useFormat();
  const when = format.dateTime(submission.createdAt);
  return (
    <>
      <ContactLink contactId={contactId} contactName={contactName} />
      <SectionHeading title="What they entered" />
      <Card>
        <Fact label="Name" value={name} />
        <Fact label="Email" value={email} />
        <Fact label="Phone" value={phone && format.phone(phone)} />
        <OfferedAddresses submission={submission} />
        {answers.map(({ question, answer }, index) => (
          <Fact key={index} label={question} value={answer} />
        ))}
      </Card>
      {phone && textConsent && (
        <>
          <SectionHeading title="Text consent" />
          <Card>
            <Fact
              label={when}
              value={textConsent.isGiven ? 'Checked the box' : 'Left it unchecked'}
            />
            <Fact label="The wording that they saw" value={textConsent.wording} />
          </Card>
        </>
      )}
      <SectionHeading title="Where from" />
      <Card>
        <Fact label="Page" value={`${submission.pageTitle}, version ${submission.version}`} />
        <Fact label="Source" value={submission.trafficSource ?? DIRECT_SOURCE} />
        <Fact label="Submitted" value={when} />
      </Card>
    </>
  );
}
