import { useState } from 'react';

import { Chip, Field, Input, Row, type FieldFrameProps } from '@/components/ui';
import { normalizeTag, normalizeTags } from '@/domain/core/fields';
import { useTagList } from '@/hooks/useContacts';

const MAX_SUGGESTIONS = 5;

interface Props extends FieldFrameProps {
  value: string[];
  onChange: (tags: string[]) => void;
}

/** What is still being typed already counts as a tag, so saving without a comma loses nothing. */
export function TagsField({ value, onChange, ...field }: Props) {
  const [typing, setTyping] = useState({ text: '', tag: '' });
  const known = useTagList().value ?? [];
  const settled = value.filter((tag) => tag !== typing.tag);
  const suggestions = known
    .filter(({ name }) => !settled.includes(name) && name.includes(normalizeTag(typing.text)))
    .slice(0, MAX_SUGGESTIONS);

  function type(input: string) {
    const parts = input.split(/[,;]/);
    const text = parts.pop() ?? '';
    const finished = normalizeTags([...settled, ...parts]);
    const tag = normalizeTag(text);
    setTyping({ text, tag: finished.includes(tag) ? '' : tag });
    onChange(normalizeTags([...finished, tag]));
  }

  return (
    <Field {...field}>
      <Input
        label={field.label}
        placeholder="Type a tag"
        kind="code"
        value={typing.text}
        hasError={Boolean(field.error)}
        onChange={type}
        onSubmitEditing={() => type(`${typing.text},`)}
        submitBehavior="submit"
      />
      {settled.length + suggestions.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {settled.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              description={`Remove tag ${tag}`}
              trailingIcon="close"
              onPress={() => onChange(value.filter((other) => other !== tag))}
              selected
            />
          ))}
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              description={`Add tag ${name}`}
              icon="add"
              onPress={() => type(`${name},`)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
