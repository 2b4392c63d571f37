import { useState } from 'react';

import { Button, Card, Column, LinkRow, Row, Sheet, Text, TextField } from '@/components/ui';
import { blankLabel, blanksOf, fillBlanks } from '@/domain/pages/blanks';
import { BLOCK_LABELS } from '@/domain/pages/blocks';
import { removeBlock } from '@/domain/pages/editing';
import { problemsBeyondBlanks, type Problem } from '@/domain/pages/problems';
import { SAMPLE_TEST } from '@/domain/pages/schema';
import { BLANK_EXAMPLES } from '@/domain/pages/templates/examples';
import { useSession } from '@/hooks/core/useSession';
import type { PageEditing } from '@/hooks/usePageEditor';
import type { PagePublishing } from '@/hooks/usePagePublishing';

import { BLOCK_ICONS } from './blockKinds';

function BlankField({ blank, onChange }: { blank: string; onChange: (answer: string) => void }) {
  const [answer, setAnswer] = useState('');
  const example = BLANK_EXAMPLES[blank];
  return (
    <TextField
      label={blankLabel(blank)}
      kind={blank.includes('link') ? 'link' : 'text'}
      placeholder={example && `Such as ${example}`}
      autoCapitalize="none"
      value={answer}
      onChange={(text) => {
        setAnswer(text);
        onChange(text);
      }}
    />
  );
}

interface ProblemProps {
  problem: Problem;
  onMend: () => void;
  onLeaveOut: (blockId: string) => void;
}

function ProblemCard({ problem: { block, message, test }, onMend, onLeaveOut }: ProblemProps) {
  if (!block || test !== SAMPLE_TEST) {
    return (
      <LinkRow
        icon={block ? BLOCK_ICONS[block.type] : 'document-outline'}
        tone="amber"
        title={block ? BLOCK_LABELS[block.type] : 'This page'}
        detail={message}
        onPress={onMend}
      />
    );
  }
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">The testimonial is only a sample</Text>
        <Text variant="small" color="muted">
          Visitors should read only what real customers said.
        </Text>
      </Column>
      <Row wrap>
        <Button kind="secondary" label="Write my own" onPress={onMend} compact fill />
        <Button
          kind="secondary"
          label="Leave it out"
          onPress={() => onLeaveOut(block.id)}
          compact
          fill
        />
      </Row>
    </Card>
  );
}

/** What stands between a page and its visitors. Blanks are filled right here, all at once. */
export function PublishChecklist(props: { editor: PageEditing; publishing: PagePublishing }) {
  const { content, change, tools, setTab } = props.editor;
  const { publish, dismiss, slugProblems } = props.publishing;
  const { country } = useSession().workspace;
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const blanks = blanksOf(content);
  const problems = [...slugProblems, ...problemsBeyondBlanks(content, country)];
  const isReady = problems.length === 0 && blanks.every((blank) => answers[blank]?.trim());
  const keepAnswers = () => change((page) => fillBlanks(page, answers));

  function close() {
    keepAnswers();
    dismiss();
  }

  function mend({ block, field }: Problem) {
    close();
    if (block || field === 'blocks') tools.open(block?.id ?? null);
    else setTab('page');
  }

  function publishNow() {
    keepAnswers();
    void publish.run(fillBlanks(content, answers));
  }

  return (
    <Sheet
      title="Before you publish"
      onClose={close}
      footer={
        <Button
          label="Publish now"
          busy={publish.isRunning}
          disabled={!isReady}
          onPress={publishNow}
        />
      }
    >
      {blanks.length > 0 && (
        <Text color="softText">Fill in each blank once, for the whole page.</Text>
      )}
      {blanks.map((blank) => (
        <BlankField
          key={blank}
          blank={blank}
          onChange={(answer) => setAnswers((known) => ({ ...known, [blank]: answer }))}
        />
      ))}
      {problems.map((problem) => (
        <ProblemCard
          key={problem.block?.id ?? problem.field}
          problem={problem}
          onMend={() => mend(problem)}
          onLeaveOut={(blockId) => change((page) => removeBlock(page, blockId))}
        />
      ))}
      {blanks.length + problems.length === 0 && <Text color="softText">Everything is ready.</Text>}
    </Sheet>
  );
}
