import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { TemplatePicker } from '@/components/templates/TemplatePicker';
import {
  Field,
  IconButton,
  Input,
  Row,
  Text,
  Touchable,
  type FieldFrameProps,
} from '@/components/ui';
import { typography } from '@/constants/theme';
import { applyFormat, type Format, type Selection } from '@/domain/pages/formatting';

interface Props extends FieldFrameProps {
  value: string;
  onChange: (markdown: string) => void;
}

/** Markdown with buttons that write it, so that nobody has to know it. */
export function RichTextField({ value, onChange, ...field }: Props) {
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>({ start: value.length, end: value.length });
  // The input keeps its own cursor, except just after a button has moved it.
  const [movedSelection, setMovedSelection] = useState<Selection>();
  const [isPicking, setIsPicking] = useState(false);

  function format(kind: Format) {
    const result = applyFormat(value, selection.current, kind);
    selection.current = result.selection;
    input.current?.focus();
    setMovedSelection(result.selection);
    onChange(result.text);
  }

  return (
    <Field {...field}>
      <Row gap="none">
        <Touchable aria-label="Bold" onPress={() => format('bold')}>
          <Text variant="heading" centered>
            B
          </Text>
        </Touchable>
        <Touchable aria-label="Italics" onPress={() => format('italic')}>
          <Text variant="heading" style={styles.italic} centered>
            I
          </Text>
        </Touchable>
        <IconButton icon="list" label="List" onPress={() => format('list')} />
        <IconButton icon="link" label="Link" onPress={() => format('link')} />
        <IconButton
          icon="document-text-outline"
          label="Insert template"
          onPress={() => setIsPicking(true)}
        />
      </Row>
      <Input
        ref={input}
        label={field.label}
        value={value}
        hasError={Boolean(field.error)}
        selection={movedSelection}
        onChange={(text) => {
          setMovedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setMovedSelection(undefined);
        }}
        style={styles.input}
        multiline
      />
      {isPicking && (
        <TemplatePicker
          kind="page"
          onPick={({ body }) => onChange(`${value.trimEnd()}\n\n${body}`.trim())}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: typography.display.fontFamily, fontStyle: 'italic', fontWeight: '400' },
  input: { minHeight: 168 },
});
