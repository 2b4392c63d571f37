import { withoutRule, withRule } from '@/domain/sequences/content';
import { keyOf } from '@/domain/sequences/enrollment';
import type { Goal } from '@/domain/sequences/types';
import { ruleLabel } from '@/domain/sequences/wording';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';

import { RULE_ICONS } from '../looks';
import { EventPicker, StagePicker, TagPicker, type Choice } from '../pickers';
import { FactRow, RuleRow } from '../RuleRows';
import { RulesCard } from './RulesCard';

export function GoalsCard({ editor }: { editor: SequenceEditor }) {
  const { isReadOnly, change } = editor;
  const { goals } = editor.content;
  const add = (goal: Goal) => change({ goals: withRule(goals, goal) });

  const choices = (close: () => void): Choice[] => [
    {
      label: 'Reaches a stage',
      icon: RULE_ICONS.stage,
      picker: <StagePicker onPick={(stage) => add({ kind: 'stage', stage })} onClose={close} />,
    },
    {
      label: 'Gets a tag',
      icon: RULE_ICONS.tag,
      picker: <TagPicker onPick={(tag) => add({ kind: 'tag', tag })} onClose={close} />,
    },
    {
      label: 'Registers for an event',
      icon: RULE_ICONS.registered,
      picker: (
        <EventPicker onPick={(eventId) => add({ kind: 'registered', eventId })} onClose={close} />
      ),
    },
    ...(['bookedCall', 'paid'] as const).map((kind) => ({
      label: ruleLabel({ kind }),
      icon: RULE_ICONS[kind],
      onPick: () => add({ kind }),
    })),
  ];

  return (
    <RulesCard
      title="Stops when someone"
      note="With a goal, nobody is sold what they already chose."
      addLabel={!isReadOnly && 'Add a goal'}
      choices={choices}
    >
      <FactRow icon="arrow-undo-outline" text="Replies on any channel" />
      {goals.map((goal) => (
        <RuleRow
          key={keyOf(goal)}
          rule={goal}
          onRemove={!isReadOnly && (() => change({ goals: withoutRule(goals, goal) }))}
        />
      ))}
    </RulesCard>
  );
}
