/** @jsxImportSource preact */
import {
  CONSENT_FIELD,
  consentWordingOf,
  inputNameOf,
  optionsOfQuestion,
} from '@/domain/pages/entry';
import { FORM_ANCHOR } from '@/domain/pages/links';
import { CONTACT_FIELDS, FIELD_LABELS, type FormBlock, type Question } from '@/domain/pages/types';

import { Choice, LongText, ShortText, Tick } from './inputs';
import { HIDDEN_INPUTS, type FormState, type Scene } from './scene';

const UNTOUCHED: FormState = { version: 0, trafficSource: null, typed: {}, errors: {} };

function QuestionInput({ question, state }: { question: Question; state: FormState }) {
  const { kind, label, isRequired } = question;
  const input = { name: inputNameOf(question), label, isRequired, state };
  switch (kind) {
    case 'short':
      return <ShortText {...input} kind="answer" />;
    case 'long':
      return <LongText {...input} />;
    case 'choice':
      return <Choice {...input} options={optionsOfQuestion(question)} />;
    case 'checkbox':
      return <Tick {...input} />;
  }
}

function Form({ block, scene }: { block: FormBlock; scene: Scene }) {
  const { workspace, event, formState: state = UNTOUCHED } = scene;
  const { fields } = block;
  return (
    <form method="post" action={`#${FORM_ANCHOR}`}>
      {Object.keys(state.errors).length > 0 && (
        <p className="error" role="alert">
          Nearly there. {state.errors[HIDDEN_INPUTS.trap] ?? 'Please check what is marked below.'}
        </p>
      )}
      {CONTACT_FIELDS.filter((name) => fields[name] !== 'off').map((name) => (
        <ShortText
          kind={name}
          label={FIELD_LABELS[name]}
          name={name}
          isRequired={fields[name] === 'required'}
          state={state}
        />
      ))}
      {fields.phone !== 'off' && (
        <div className="consent">
          <Tick
            name={CONSENT_FIELD}
            label={consentWordingOf(workspace.name)}
            isRequired={fields.email === 'off'}
            state={state}
          />
        </div>
      )}
      {block.questions.map((question) => (
        <QuestionInput question={question} state={state} />
      ))}
      {/* Autofill skips a hidden field, where it may fill one that is only out of sight. */}
      <label hidden>
        Leave this empty
        <input name={HIDDEN_INPUTS.trap} autoComplete="off" />
      </label>
      <input type="hidden" name={HIDDEN_INPUTS.version} value={state.version} />
      <input type="hidden" name={HIDDEN_INPUTS.source} value={state.trafficSource ?? ''} />
      <button type="submit" className="cta">
        {event?.signUp === 'waitlist' ? 'Join the waitlist' : block.buttonLabel}
      </button>
      {workspace.privacyUrl && (
        <p className="privacy">
          See how we use your details in our <a href={workspace.privacyUrl}>privacy policy</a>.
        </p>
      )}
    </form>
  );
}

/** The form under its heading, or under what an event has to say about its seats. */
export function FormPanel({ block, scene }: { block: FormBlock; scene: Scene }) {
  const { event } = scene;
  const { title, text } = event?.notice ?? block;
  return (
    <div className="panel" id={FORM_ANCHOR}>
      {(title || text) && (
        <div className={event?.notice ? 'notice' : 'intro'}>
          {title && <h2>{title}</h2>}
          {text && <p>{text}</p>}
        </div>
      )}
      {event?.signUp !== 'closed' && <Form block={block} scene={scene} />}
    </div>
  );
}
