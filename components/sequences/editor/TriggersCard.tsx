import { withoutRule, withRule } from '@/domain/sequences/content';
import { keyOf } from '@/domain/sequences/enrollment';
import { EVENT_TRIGGERS, type Trigger } from '@/domain/sequences/types';
import { ruleLabel } from '@/domain/sequences/wording';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';
import { useFormLinks, useLinkForm, useTakeForm } from '@/hooks/useFormLinks';

import { RULE_ICONS } from '../looks';
import { EventPicker, PagePicker, TagPicker, type Choice } from '../pickers';
import { ByHandRow, FormRow, RuleRow } from '../RuleRows';
import { RulesCard } from './RulesCard';

export function TriggersCard({ editor }: { editor: SequenceEditor }) {
  const { sequenceId, isReadOnly, change } = editor;
  const { triggers } = editor.content;
  const links = useFormLinks(sequenceId).value ?? [];
  const link = useLinkForm();
  const takeForm = useTakeForm(sequenceId);
  const add = (trigger: Trigger) => change({ triggers: withRule(triggers, trigger) });

  const choices = (close: () => void): Choice[] => [
    {
      label: "Submits a page's form",
      icon: RULE_ICONS.form,
      picker: <PagePicker onPick={takeForm.run} onClose={close} />,
    },
    {
      label: 'Gets a tag',
      icon: RULE_ICONS.tag,
      picker: <TagPicker onPick={(tag) => add({ kind: 'tag', tag })} onClose={close} />,
    },
    ...EVENT_TRIGGERS.map((kind) => ({
      label: ruleLabel({ kind, eventId: '' }),
      icon: RULE_ICONS[kind],
      picker: <EventPicker onPick={(eventId) => add({ kind, eventId })} onClose={close} />,
    })),
  ];

  return (
    <RulesCard
      title="Starts when someone"
      note="A form is linked at once. Other triggers apply when you publish."
      addLabel={!isReadOnly && 'Add a trigger'}
      choices={choices}
    >
      {links.map(({ id }) => (
        <FormRow key={id} pageId={id} onRemove={!isReadOnly && (() => link.run(id, null))} />
      ))}
      {triggers.map((trigger) => (
        <RuleRow
          key={keyOf(trigger)}
          rule={trigger}
          onRemove={!isReadOnly && (() => change({ triggers: withoutRule(triggers, trigger) }))}
        />
      ))}
      <ByHandRow />
    </RulesCard>
  );
}
