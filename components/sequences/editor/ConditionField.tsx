import { PickerField } from '@/components/ui';
import type { Condition } from '@/domain/sequences/types';
import { conditionLabel } from '@/domain/sequences/wording';

import { RULE_ICONS } from '../looks';
import { StagePicker, TagPicker, TwoStepPicker, type Choice } from '../pickers';

const LABEL = 'Who gets this step';

interface Props {
  value: Condition | null;
  onChange: (condition: Condition | null) => void;
}

export function ConditionField({ value, onChange }: Props) {
  const choices = (close: () => void): Choice[] => [
    { label: 'Everyone', icon: 'people-outline', onPick: () => onChange(null) },
    ...[true, false].map((has) => ({
      label: `Only if they ${has ? 'have' : "don't have"} a tag`,
      icon: RULE_ICONS.tag,
      picker: <TagPicker onPick={(tag) => onChange({ kind: 'tag', tag, has })} onClose={close} />,
    })),
    ...[true, false].map((has) => ({
      label: `Only if they are ${has ? 'at' : 'not at'} a stage`,
      icon: RULE_ICONS.stage,
      picker: (
        <StagePicker onPick={(stage) => onChange({ kind: 'stage', stage, has })} onClose={close} />
      ),
    })),
  ];
  return (
    <PickerField
      label={LABEL}
      text={value ? conditionLabel(value) : 'Everyone'}
      renderPicker={(close) => (
        <TwoStepPicker title={LABEL} choices={choices(close)} onClose={close} />
      )}
    />
  );
}
