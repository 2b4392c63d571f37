import { useState, type ReactNode } from 'react';

import { Card, Chip, Row, SectionHeading, Text } from '@/components/ui';

import { TwoStepPicker, type Choice } from '../pickers';

interface Props {
  title: string;
  note: string;
  /** Left out for someone who may only read. */
  addLabel: string | false;
  choices: (close: () => void) => Choice[];
  children: ReactNode;
}

export function RulesCard({ title, note, addLabel, choices, children }: Props) {
  const [isAdding, setIsAdding] = useState(false);
  const close = () => setIsAdding(false);
  return (
    <Card>
      <SectionHeading title={title} />
      {children}
      {addLabel && (
        <>
          <Text variant="small" color="muted">
            {note}
          </Text>
          <Row>
            <Chip icon="add" label={addLabel} onPress={() => setIsAdding(true)} />
          </Row>
        </>
      )}
      {isAdding && <TwoStepPicker title={`${title}…`} choices={choices(close)} onClose={close} />}
    </Card>
  );
}
