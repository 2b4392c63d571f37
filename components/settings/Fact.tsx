import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components/ui';

interface Props {
  label: string;
  value: string;
  note?: string;
  /** A button at the right. */
  action?: ReactNode;
}

/** A setting that is shown rather than edited. */
export function Fact({ label, value, note, action }: Props) {
  return (
    <Column gap="none">
      <Row gap="md">
        <Column gap="none" accessible fill>
          <Text variant="label">{label}</Text>
          <Text color="softText">{value}</Text>
        </Column>
        {action}
      </Row>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
