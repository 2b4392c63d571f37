import { useState, type ReactNode } from 'react';

import { Column, OptionRow, optionsOf, PickerSheet, Sheet, type Option } from '@/components/ui';
import { STAGE_LABELS, type Stage } from '@/domain/contacts/types';
import { MAX_TAG_LENGTH, normalizeTags } from '@/domain/core/fields';
import { pagesQuery } from '@/domain/pages/queries';
import { nameOf } from '@/domain/pages/status';
import { eventChoicesQuery } from '@/domain/sequences/queries';
import { useFormat } from '@/hooks/core/useFormat';
import { useTagList } from '@/hooks/useContacts';
import { useDraftList } from '@/hooks/useDrafts';

interface PickerProps<Value> {
  value?: Value;
  onPick: (value: Value) => unknown;
  onClose: () => void;
}

/** Any tag that is in use, or a new one typed into the search. */
export function TagPicker(sheet: PickerProps<string>) {
  const [search, setSearch] = useState('');
  const tags = useTagList();
  const [typed = ''] = normalizeTags([search.slice(0, MAX_TAG_LENGTH)]);
  const names = (tags.value ?? []).map(({ name }) => name).filter((name) => name.includes(typed));
  const options = [...new Set([...names, typed])]
    .filter(Boolean)
    .map((name) => ({ value: name, label: names.includes(name) ? name : `Use “${name}”` }));
  return (
    <PickerSheet
      {...sheet}
      title="Choose or type a tag"
      emptyTitle="Type a tag above"
      source={tags}
      options={options}
      search={{ value: search, onChange: setSearch }}
    />
  );
}

export function StagePicker(sheet: PickerProps<Stage>) {
  return <PickerSheet {...sheet} title="Choose a stage" options={optionsOf(STAGE_LABELS)} />;
}

export function PagePicker(sheet: PickerProps<string>) {
  const pages = useDraftList(pagesQuery);
  const options = (pages.value ?? []).map((page) => ({
    value: page.id,
    label: nameOf(page),
    detail: page.live?.isPublished ? `/${page.live.slug}` : 'Not published',
  }));
  return (
    <PickerSheet
      {...sheet}
      title="Choose a page"
      emptyTitle="No pages yet"
      source={pages}
      options={options}
    />
  );
}

export function EventPicker(sheet: PickerProps<string>) {
  const events = useDraftList(eventChoicesQuery);
  const format = useFormat();
  const options = (events.value ?? []).map(({ id, content }) => ({
    value: id,
    label: content.title,
    detail: format.date(content.startAt),
  }));
  return (
    <PickerSheet
      {...sheet}
      title="Choose an event"
      emptyTitle="No events yet"
      source={events}
      options={options}
    />
  );
}

/** A choice is either made by its tap, or leads to a second picker. */
export type Choice = Omit<Option<unknown>, 'value'> &
  ({ onPick: () => unknown } | { picker: ReactNode });

interface TwoStepPickerProps {
  title: string;
  choices: Choice[];
  onClose: () => void;
}

/** First the kind of thing, such as "Gets a tag", and then which one. */
export function TwoStepPicker({ title, choices, onClose }: TwoStepPickerProps) {
  const [chosenLabel, setChosenLabel] = useState<string>();
  const chosen = choices.find(({ label }) => label === chosenLabel);
  if (chosen && 'picker' in chosen) return chosen.picker;

  function choose(choice: Choice) {
    if ('picker' in choice) return setChosenLabel(choice.label);
    onClose();
    choice.onPick();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {choices.map((choice) => (
          <OptionRow key={choice.label} {...choice} onPress={() => choose(choice)} />
        ))}
      </Column>
    </Sheet>
  );
}
