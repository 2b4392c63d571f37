/** @jsxImportSource preact */
import type { Sent } from '../core/sentLog';
import { ActionForm, Field, Live } from './parts';

const MAX_LISTED = 100;

function Envelope({ sent }: { sent: Sent }) {
  const time = new Date(sent.at).toLocaleString('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <div class="envelope">
      <span class="badge">{sent.channel}</span>
      <strong>{sent.to}</strong>
      <small>{time}</small>
    </div>
  );
}

export function SentList({ entries, tab }: { entries: Sent[]; tab: string }) {
  return (
    <Live id="sent">
      {entries.length === 0 && <p>Nothing yet. What the app sends appears here as it happens.</p>}
      {entries
        .slice(-MAX_LISTED)
        .reverse()
        .map((sent) => (
          <a class="row" href={`/?${new URLSearchParams({ tab, sent: sent.id })}`}>
            <Envelope sent={sent} />
            <p>{sent.subject || sent.text}</p>
          </a>
        ))}
    </Live>
  );
}

function TextWithLinks({ text }: { text: string }) {
  return (
    <p class="bubble">
      {text.split(/(https?:\/\/\S*[^\s.,!?)])/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <a href={part} target="_blank">
            {part}
          </a>
        ),
      )}
    </p>
  );
}

function EmailDetail({ sent }: { sent: Sent }) {
  const headers = Object.entries(sent.headers).map(([name, value]) => `${name}: ${value}`);
  const sources = [
    ['Plain text', sent.text],
    ['Headers', headers.join('\n')],
    ...sent.attachments.map((file) => [file.filename || file.contentType, file.content]),
  ];
  return (
    <>
      <h2>{sent.subject}</h2>
      <iframe
        title="The email"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc={`${sent.html}<base target="_blank">`}
      />
      {sources.map(([title, content]) => (
        <details>
          <summary>{title}</summary>
          <pre>{content}</pre>
        </details>
      ))}
      <ActionForm panel="email" action="reply" values={{ id: sent.id }} button="Reply">
        <Field name="text" label="Your reply" multiline />
      </ActionForm>
      <ActionForm
        panel="email"
        action="bounce"
        values={{ id: sent.id }}
        button="Bounce it"
        isQuiet
      />
    </>
  );
}

export function SentDetail({ sent }: { sent: Sent }) {
  const backwards = { from: sent.to, to: sent.from };
  return (
    <>
      <Envelope sent={sent} />
      {sent.channel === 'email' ? <EmailDetail sent={sent} /> : <TextWithLinks text={sent.text} />}
      {sent.channel === 'sms' && (
        <ActionForm panel="telephony" action="text" values={backwards} button="Text back">
          <Field name="text" label="Your reply" multiline />
        </ActionForm>
      )}
    </>
  );
}
