import type { Problem } from '@/domain/pages/problems';

/** Ties fields to a part of the page: a block, one of its items, or the listing. */
export interface Binding<Value> {
  patch: (patch: Partial<Value>, typedField?: string) => void;
  problems: Pick<Problem, 'field' | 'message'>[];
  /** Until someone tries to publish, an empty field is not yet a mistake. */
  isStrict: boolean;
}

type TextKey<Value> = {
  [Key in keyof Value]: string extends Value[Key] ? Key : never;
}[keyof Value];

export function errorAt(binding: Omit<Binding<never>, 'patch'>, field: string, value: unknown) {
  if (!value && !binding.isStrict) return undefined;
  // A problem with `tags[2]` belongs under the tags.
  return binding.problems.find((problem) => problem.field.replace(/\[\d+\]$/, '') === field)
    ?.message;
}

/** The problems under a path such as `items[2]`, as that part's own. */
export function problemsUnder(problems: Binding<never>['problems'], path: string) {
  return problems
    .filter(({ field }) => field.startsWith(`${path}.`))
    .map(({ field, message }) => ({ field: field.slice(path.length + 1), message }));
}

/** Props for the kit's fields: `typed` for text, whose keystrokes are undone together. */
export function fieldsOf<Value extends object>(value: Value, binding: Binding<NoInfer<Value>>) {
  const propsOf = <Key extends keyof Value & string>(key: Key, typedField?: string) => ({
    value: value[key],
    error: errorAt(binding, key, value[key]),
    onChange: (next: Value[Key]) => {
      const patch: Partial<Value> = {};
      patch[key] = next;
      binding.patch(patch, typedField);
    },
  });
  return {
    typed: <Key extends TextKey<Value> & string>(key: Key) => propsOf(key, key),
    chosen: <Key extends keyof Value & string>(key: Key) => propsOf(key),
  };
}
