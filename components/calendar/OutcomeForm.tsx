import { StyleSheet, View } from 'react-native';

import { Chip, Field, FormScreen, Row, TextField } from '@/components/ui';
import { OUTCOME_LABELS, OUTCOMES, type SalesCall } from '@/domain/calendar/types';
import { useOutcomeForm } from '@/hooks/useSalesCalls';

import { OUTCOME_TONES } from './SalesCallCard';
import { SalesCallSummary } from './SalesCallSummary';

export function OutcomeForm({ call }: { call: SalesCall }) {
  const form = useOutcomeForm(call);
  const { value: chosen, onChange: choose } = form.field('outcome');
  return (
    <FormScreen title="Sales call" form={form} saveLabel="Save outcome">
      <SalesCallSummary call={call} />
      <Field label="Outcome">
        <Row wrap style={styles.choices}>
          {OUTCOMES.map((outcome) => (
            <View key={outcome} style={styles.choice}>
              <Chip
                label={OUTCOME_LABELS[outcome]}
                tone={OUTCOME_TONES[outcome]}
                selected={outcome === chosen}
                onPress={() => choose(outcome)}
              />
            </View>
          ))}
        </Row>
      </Field>
      <TextField label="Notes" placeholder="How it went" multiline {...form.field('notes')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  choices: { rowGap: 0 },
  choice: { flexGrow: 1, flexBasis: '40%' },
});
