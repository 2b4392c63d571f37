import type { ReactNode } from 'react';

import { Button, Card, IconButton, Row, Text } from '@/components/ui';
import { moved } from '@/domain/pages/editing';
import { newId } from '@/services/ids';

import { problemsUnder, type Binding } from './binding';

interface Props<Part> {
  /** What one is called, as in "Benefit". */
  noun: string;
  parts: Part[];
  /** What a new one starts as, but for its id. */
  blank: Part;
  limits: { min: number; max: number };
  /** The list's key in its block, where its problems are found. */
  path: string;
  binding: Omit<Binding<never>, 'patch'>;
  onChange: (parts: Part[], typedField?: string) => void;
  renderFields: (part: Part, binding: Binding<Part>) => ReactNode;
}

/** A block's benefits or questions, each on a card, to add to, reorder and remove. */
export function PartList<Part extends { id: string }>(props: Props<Part>) {
  const { noun, parts, blank, limits, path, binding, onChange, renderFields } = props;
  const name = noun.toLowerCase();

  const bindingOf = (part: Part, index: number): Binding<Part> => ({
    isStrict: binding.isStrict,
    problems: problemsUnder(binding.problems, `${path}[${index}]`),
    patch: (patch, typedField) =>
      onChange(
        parts.map((each) => (each === part ? { ...part, ...patch } : each)),
        typedField && part.id + typedField,
      ),
  });

  return (
    <>
      {parts.map((part, index) => (
        <Card key={part.id}>
          <Row gap="none">
            <Text variant="capitals" color="muted" fill>
              {noun} {index + 1}
            </Text>
            <IconButton
              icon="chevron-up"
              label={`Move ${name} ${index + 1} up`}
              disabled={index === 0}
              onPress={() => onChange(moved(parts, index, index - 1))}
            />
            <IconButton
              icon="chevron-down"
              label={`Move ${name} ${index + 1} down`}
              disabled={index === parts.length - 1}
              onPress={() => onChange(moved(parts, index, index + 1))}
            />
            <IconButton
              icon="close"
              label={`Remove ${name} ${index + 1}`}
              disabled={parts.length <= limits.min}
              onPress={() => onChange(parts.filter((each) => each !== part))}
            />
          </Row>
          {renderFields(part, bindingOf(part, index))}
        </Card>
      ))}
      {parts.length < limits.max && (
        <Button
          kind="secondary"
          icon="add"
          label={`Add a ${name}`}
          onPress={() => onChange([...parts, { ...blank, id: newId() }])}
          compact
        />
      )}
    </>
  );
}
