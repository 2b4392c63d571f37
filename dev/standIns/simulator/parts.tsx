/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';

interface ActionFormProps {
  /** The name of one of the panel's actions. */
  action: string;
  button: string;
  title?: string;
  /** Sent along with what is typed. */
  values?: Record<string, string>;
  /** Needed only when the action belongs to another panel than the open one. */
  panel?: string;
  isQuiet?: boolean;
  children?: ComponentChildren;
}

export function ActionForm(props: ActionFormProps) {
  const hidden = { ...props.values, _action: props.action, _panel: props.panel ?? '' };
  return (
    <form method="post">
      {props.title && <h2>{props.title}</h2>}
      {Object.entries(hidden).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      {props.children}
      <button class={props.isQuiet ? 'quiet' : undefined}>{props.button}</button>
    </form>
  );
}

interface FieldProps {
  name: string;
  label: string;
  value?: string;
  hint?: string;
  multiline?: boolean;
  optional?: boolean;
}

export function Field({ name, label, value, hint, multiline, optional }: FieldProps) {
  const input = { name, value, required: !optional };
  return (
    <label>
      {label}
      {multiline ? <textarea rows={3} {...input} /> : <input {...input} />}
      {hint && <small>{hint}</small>}
    </label>
  );
}

interface ChoiceProps extends Pick<FieldProps, 'name' | 'label' | 'value'> {
  /** Each value with its label. */
  options: Record<string, string>;
}

export function Choice({ name, label, value, options }: ChoiceProps) {
  return (
    <label>
      {label}
      <select name={name}>
        {Object.entries(options).map(([option, text]) => (
          <option value={option} selected={option === value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A part of the page that keeps itself up to date. */
export function Live({ id, children }: { id: string; children: ComponentChildren }) {
  return (
    <div id={id} data-live>
      {children}
    </div>
  );
}
