/** @jsxImportSource preact */
import { MAX_NAME_LENGTH } from '@/domain/contacts/types';
import { isTicked, MAX_ANSWER_LENGTHS } from '@/domain/pages/entry';

import type { FormState } from './scene';

interface InputProps {
  name: string;
  label: string;
  isRequired: boolean;
  state: FormState;
}

function attributesOf({ name, isRequired, state }: InputProps) {
  const invalid = { 'aria-invalid': true, 'aria-describedby': `${name}-error` };
  return { name, required: isRequired, ...(state.errors[name] && invalid) };
}

function Caption({ label, isRequired }: InputProps) {
  return (
    <>
      {label}
      {!isRequired && <span> (optional)</span>}
    </>
  );
}

function Label(input: InputProps) {
  return (
    <label className="label" for={input.name}>
      <Caption {...input} />
    </label>
  );
}

function ErrorNote({ name, state }: InputProps) {
  if (!state.errors[name]) return null;
  return (
    <p className="error" id={`${name}-error`}>
      {state.errors[name]}
    </p>
  );
}

/** These bring up the right keyboard, and let the browser fill the field. */
const KINDS = {
  name: { type: 'text', autoComplete: 'name', autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
  email: { type: 'email', autoComplete: 'email' },
  phone: { type: 'tel', autoComplete: 'tel' },
  answer: { type: 'text', maxLength: MAX_ANSWER_LENGTHS.short },
} as const;

export function ShortText({ kind, ...input }: InputProps & { kind: keyof typeof KINDS }) {
  return (
    <div>
      <Label {...input} />
      <input
        {...attributesOf(input)}
        className="input"
        id={input.name}
        {...KINDS[kind]}
        value={input.state.typed[input.name]}
      />
      <ErrorNote {...input} />
    </div>
  );
}

export function LongText(input: InputProps) {
  return (
    <div>
      <Label {...input} />
      <textarea
        {...attributesOf(input)}
        className="input"
        id={input.name}
        rows={4}
        maxLength={MAX_ANSWER_LENGTHS.long}
        value={input.state.typed[input.name]}
      />
      <ErrorNote {...input} />
    </div>
  );
}

export function Choice({ options, ...input }: InputProps & { options: string[] }) {
  const chosen = input.state.typed[input.name];
  return (
    <fieldset>
      <legend className="label">
        <Caption {...input} />
      </legend>
      {options.map((option) => (
        <label className="tick">
          <input {...attributesOf(input)} type="radio" value={option} checked={option === chosen} />
          {option}
        </label>
      ))}
      <ErrorNote {...input} />
    </fieldset>
  );
}

export function Tick(input: InputProps) {
  const checked = isTicked(input.state.typed[input.name]);
  return (
    <div>
      <label className="tick">
        <input {...attributesOf(input)} type="checkbox" checked={checked} />
        {input.label}
      </label>
      <ErrorNote {...input} />
    </div>
  );
}
