/** @jsxImportSource preact */
import type { Ring } from '@/functions/src/providers/voice';

import { ActionForm, Field, Live } from '../simulator/parts';
import { DEMO_NUMBER } from '../telephony/numbers';
import type { CarrierCall, Stage } from './exchange';

const STAGE_LABELS: Record<Stage, string> = {
  ringingTeam: 'Ringing the team',
  ringingCustomer: 'Ringing you',
  talking: 'Talking',
  atVoicemail: 'Voicemail',
  ended: 'Ended',
};

function RingingPhones({ call, ring }: { call: CarrierCall; ring: Ring }) {
  const { id } = call.facts;
  return (
    <>
      {ring.phones.map(({ number }) =>
        call.listening.includes(number) ? (
          <ActionForm action="pressKey" button={`Press ${ring.acceptKey}`} values={{ id, number }}>
            <p>
              <b>{number}</b> hears “{ring.prompt}”
            </p>
          </ActionForm>
        ) : (
          <ActionForm action="pickUp" button="Pick up" values={{ id, number }}>
            <p>
              <b>{number}</b> is ringing, and shows {ring.callerId}
            </p>
          </ActionForm>
        ),
      )}
      <ActionForm
        action="ringOut"
        button={`Skip the ${ring.seconds} seconds`}
        values={{ id }}
        isQuiet
      />
    </>
  );
}

function OngoingCall({ call }: { call: CarrierCall }) {
  const { facts, stage, ring } = call;
  const values = { id: facts.id };
  return (
    <section>
      <div class="envelope">
        <span class="badge">{STAGE_LABELS[stage]}</span>
        {facts.from ?? 'Withheld'} → {facts.to}
      </div>
      {stage === 'ringingTeam' && ring && <RingingPhones call={call} ring={ring} />}
      {stage === 'ringingCustomer' && (
        <ActionForm action="answer" button="Answer" values={values} />
      )}
      {stage === 'atVoicemail' && (
        <ActionForm action="leaveVoicemail" button="Leave voicemail" values={values}>
          <p class="bubble">{call.greeting}</p>
          <Field name="words" label="What you say" value="Hi, could you call me back?" multiline />
        </ActionForm>
      )}
      <ActionForm action="hangUp" button="Hang up" values={values} isQuiet />
    </section>
  );
}

export function renderCallsPanel(calls: CarrierCall[]) {
  return (
    <>
      <Live id="calls">
        {calls
          .filter(({ stage }) => stage !== 'ended')
          .map((call) => (
            <OngoingCall call={call} />
          ))}
      </Live>
      <ActionForm action="call" title="Call the business" button="Call">
        <Field
          name="from"
          label="Your number"
          value="+19175550142"
          hint="Leave it empty to withhold it"
          optional
        />
        <Field name="to" label="Business number" value={DEMO_NUMBER} />
      </ActionForm>
    </>
  );
}
