import type { ReactNode } from 'react';

import { Card, Divider, Text } from '@/components/ui';
import { useTemplatePreview } from '@/hooks/useTemplatePreview';

interface Props {
  subject: string;
  body: string;
  heading?: ReactNode;
}

export function MessagePreview({ subject, body, heading }: Props) {
  const { fill } = useTemplatePreview();
  return (
    <Card>
      {heading}
      {subject ? (
        <>
          <Text variant="strong">{fill(subject)}</Text>
          <Divider />
        </>
      ) : null}
      <Text color="softText" selectable>
        {fill(body)}
      </Text>
    </Card>
  );
}
