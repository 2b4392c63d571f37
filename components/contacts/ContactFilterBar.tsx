import { useState } from 'react';

import { Chip, ChipRow, PickerSheet, SearchField, type Option } from '@/components/ui';
import type { ContactFilters } from '@/domain/contacts/queries';
import { STAGES } from '@/domain/contacts/types';
import { useTagList } from '@/hooks/useContacts';

import { stagePill } from './ContactRow';

interface TagPickerProps {
  value: string | null;
  onPick: (tag: string | null) => void;
  onClose: () => void;
}

function TagPicker(sheet: TagPickerProps) {
  const tags = useTagList();
  const options: Option<string | null>[] = [
    ...(sheet.value ? [{ value: null, label: 'Any tag' }] : []),
    ...(tags.value ?? []).map(({ name }) => ({ value: name, label: name })),
  ];
  return (
    <PickerSheet
      {...sheet}
      title="Filter by tag"
      source={tags}
      options={options}
      emptyTitle="No contact has a tag yet"
    />
  );
}

interface Props {
  filters: ContactFilters;
  onChange: (change: Partial<ContactFilters>) => void;
}

export function ContactFilterBar({ filters, onChange }: Props) {
  const [isPickingTag, setIsPickingTag] = useState(false);
  return (
    <>
      <SearchField
        label="Search contacts"
        value={filters.search}
        onChange={(search) => onChange({ search })}
      />
      <ChipRow>
        <Chip
          label={filters.tag ?? 'Tag'}
          description={`Tag: ${filters.tag ?? 'any'}`}
          icon="pricetag-outline"
          trailingIcon="chevron-down"
          selected={filters.tag !== null}
          onPress={() => setIsPickingTag(true)}
        />
        {STAGES.map((stage) => (
          <Chip
            key={stage}
            {...stagePill(stage)}
            selected={filters.stage === stage}
            onPress={() => onChange({ stage: filters.stage === stage ? null : stage })}
          />
        ))}
      </ChipRow>
      {isPickingTag && (
        <TagPicker
          value={filters.tag}
          onPick={(tag) => onChange({ tag })}
          onClose={() => setIsPickingTag(false)}
        />
      )}
    </>
  );
}
