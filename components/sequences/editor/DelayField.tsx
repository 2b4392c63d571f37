import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Field, Input, optionsOf, Row, Segments } from '@/components/ui';
import { parseDelayAmount } from '@/domain/sequences/content';
import type { Delay } from '@/domain/sequences/types';

const UNITS = optionsOf({ minutes: 'Minutes', hours: 'Hours', days: 'Days' });

interface Props {
  label: string;
  value: Delay;
  onChange: (delay: Delay) => void;
}

export function DelayField({ label, value, onChange }: Props) {
  const [typed, setTyped] = useState<string | null>(null);

  function type(text: string) {
    const amount = parseDelayAmount(text);
    if (amount === null) return;
    setTyped(text);
    onChange({ ...value, amount });
  }

  return (
    <Field label={label}>
      <Row>
        <Input
          label="Wait"
          kind="amount"
          selectTextOnFocus
          style={styles.amount}
          value={typed ?? String(value.amount)}
          onChange={type}
          onBlur={() => setTyped(null)}
        />
        <Column fill>
          <Segments
            options={UNITS}
            value={value.unit}
            onChange={(unit) => onChange({ ...value, unit })}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  amount: { width: 72, textAlign: 'center' },
});
