export type Format = 'bold' | 'italic' | 'list' | 'link';

export interface Selection {
  start: number;
  end: number;
}

const MARKS = { bold: '**', italic: '*' };

/** The selection without the spaces at its ends or, with nothing selected, the word at the cursor. */
function wordsAt(text: string, { start, end }: Selection): Selection {
  const selected = text.slice(start, end);
  if (selected.trim()) {
    return { start: end - selected.trimStart().length, end: start + selected.trimEnd().length };
  }
  const before = text.slice(0, start).split(/[\s*]/).at(-1) ?? '';
  const after = text.slice(start).split(/[\s*]/, 1)[0] ?? '';
  return { start: start - before.length, end: start + after.length };
}

function toggleList(text: string, { start, end }: Selection) {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.min(end, text.length));
  const lines = text.slice(from, to).split('\n');
  const isList = lines.every((line) => line.startsWith('- '));
  const changed = lines.map((line) => (isList ? '' : '- ') + line.replace(/^- /, '')).join('\n');
  const cursor = from + changed.length;
  return {
    text: text.slice(0, from) + changed + text.slice(to),
    selection: { start: cursor, end: cursor },
  };
}

/** What a formatting button does to Markdown, and what should be selected afterwards. */
export function applyFormat(
  text: string,
  selection: Selection,
  format: Format,
): { text: string; selection: Selection } {
  if (format === 'list') return toggleList(text, selection);
  const { start, end } = wordsAt(text, selection);
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const words = text.slice(start, end) || `${format} text`;
  const selecting = (head: string, selected: string, tail: string) => ({
    text: head + selected + tail,
    selection: { start: head.length, end: head.length + selected.length },
  });

  if (format === 'link') return selecting(`${before}[${words}](`, 'https://', `)${after}`);
  const mark = MARKS[format];
  // Three stars are bold and italic at once.
  const stars = /^\**/.exec(after)?.[0] ?? '';
  const isOn = [mark, '***'].includes(stars) && before.endsWith(stars);
  return isOn
    ? selecting(before.slice(0, -mark.length), words, after.slice(mark.length))
    : selecting(before + mark, words, mark + after);
}
