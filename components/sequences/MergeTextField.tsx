import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Chip, ChipRow, Column, Field, Input, Row, type TextField } from '@/components/ui';
import { MERGE_FIELDS, mergeTag, type MergeField } from '@/domain/sequences/mergeFields';

interface Selection {
  start: number;
  end: number;
}

type Props = ComponentProps<typeof TextField> & { fields: readonly MergeField[] };

function WrappingChips({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}

/** A text field with a row of merge fields, each of which a tap puts at the cursor. */
export function MergeTextField({ fields, hint, error, onChange, ...input }: Props) {
  const ref = useRef<TextInput>(null);
  const cursor = useRef<Selection>(null);
  // Set only from an insertion to the next move, since a field held to a selection fights typing.
  const [placedCursor, placeCursor] = useState<Selection>();
  const Chips = input.multiline ? WrappingChips : ChipRow;

  function insert(tag: string) {
    const text = input.value ?? '';
    const { start = text.length, end = text.length } = cursor.current ?? {};
    const upToCursor = text.slice(0, start) + tag;
    cursor.current = { start: upToCursor.length, end: upToCursor.length };
    placeCursor(cursor.current);
    onChange(upToCursor + text.slice(end));
    ref.current?.focus();
  }

  // The hint comes before the chips, so that the keyboard does not cover a text's length.
  return (
    <Column gap="xs">
      <Field label={input.label} hint={hint} error={error}>
        <Input
          {...input}
          ref={ref}
          hasError={Boolean(error)}
          selection={placedCursor}
          onSelectionChange={({ nativeEvent }) => {
            cursor.current = nativeEvent.selection;
            placeCursor(undefined);
          }}
          onChange={(text) => {
            placeCursor(undefined);
            onChange(text);
          }}
        />
      </Field>
      {!input.readOnly && (
        <Chips>
          {fields.map((field) => (
            <Chip
              key={field}
              icon="add"
              label={MERGE_FIELDS[field].label}
              description={`Insert ${MERGE_FIELDS[field].label} into ${input.label}`}
              onPress={() => insert(mergeTag(field))}
            />
          ))}
        </Chips>
      )}
    </Column>
  );
}
