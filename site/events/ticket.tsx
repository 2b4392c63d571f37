/** @jsxImportSource preact */
import { countOf } from '@/domain/core/text';
import { formatIn } from '@/domain/core/time';
import { ticketCodeOf } from '@/domain/events/attendance';
import {
  hasValidTicket,
  mayCancel,
  mayJoin,
  ticketEndsAt,
  type Standing,
} from '@/domain/events/registration';
import type { LiveEvent } from '@/domain/events/types';
import { eventDate, eventHours, eventPlace } from '@/domain/events/wording';

import type { Business } from '../business';
import type { RenderedPage } from '../document';
import { renderNotice } from '../notice';
import { qrCodeOf } from '../qr';

export interface Ticket extends Standing {
  business: Business;
  /** The guest's personal link. */
  url: string;
}

const TICKET_CSS = `
.state{padding:12px 16px;border-radius:10px;background:#f1f1ee;color:#17191c}
.state b{display:block}
.good{background:#e3f5e9;color:#14532d}
.wait{background:#fdf3d0;color:#713f12}
.off{background:#fde8e8;color:#8f1d1d}
.facts{display:flex;gap:16px;align-items:flex-start;margin-top:24px}
.facts p{font-size:15px;line-height:1.4}
.facts p+p{margin-top:8px}
.facts b{display:block;color:#17191c;font-size:17px}
.leaf{flex:none;width:56px;overflow:hidden;border:1px solid #e4e4e0;border-radius:10px;text-align:center;font-size:24px;font-weight:750;line-height:40px}
.leaf small{display:block;background:var(--accent);color:var(--on-accent);font-size:12px;line-height:22px;letter-spacing:.08em;text-transform:uppercase}
.stub{margin-top:24px;padding-top:12px;border-top:2px dashed #d9d9d4;text-align:center}
.stub svg{display:block;width:min(100%,260px);margin:auto}
.stub b{display:block;color:#17191c;font-size:19px}
form+.button,.button+.button{margin-top:12px}
.leave{display:block;padding:10px;text-align:center;color:#4a4f57}`;

function stateOf({ event, registration, now }: Ticket, aheadInLine: number) {
  const { status } = registration;
  if (event.cancelledAt !== null) return { tone: 'off', title: 'This event was cancelled' };
  if (status === 'cancelled') return { tone: 'off', title: 'Your registration is cancelled' };
  if (now >= ticketEndsAt(event)) {
    const text = status === 'attended' ? 'Thank you for coming.' : undefined;
    return { tone: '', title: 'This event has ended', text };
  }
  if (status === 'waiting') {
    const ahead = `${countOf(aheadInLine, 'person is', 'people are')} ahead of you.`;
    const line = aheadInLine === 0 ? "You're next in line." : ahead;
    const text = `${line} We'll tell you as soon as a seat is yours.`;
    return { tone: 'wait', title: "You're on the waitlist", text };
  }
  return { tone: 'good', title: status === 'attended' ? "You're checked in" : "You're going" };
}

function Facts({ event }: { event: LiveEvent }) {
  return (
    <div className="facts">
      <div className="leaf" aria-hidden="true">
        <small>{formatIn(event.startAt, event.timezone, 'MMM')}</small>
        {formatIn(event.startAt, event.timezone, 'd')}
      </div>
      <div>
        <p>
          <b>{eventDate(event)}</b>
          {eventHours(event)}
        </p>
        <p>{eventPlace(event)}</p>
      </div>
    </div>
  );
}

function Stub({ registration }: Ticket) {
  const { size, path } = qrCodeOf(ticketCodeOf(registration));
  return (
    <div className="stub">
      <svg
        role="img"
        aria-label="Your ticket's QR code"
        viewBox={`0 0 ${size} ${size}`}
        shape-rendering="crispEdges"
      >
        <path d={path} />
      </svg>
      <p>
        <b>{registration.guestName}</b>
        Show this code at the door.
      </p>
    </div>
  );
}

function Admission(ticket: Ticket) {
  return (
    <>
      {mayJoin(ticket) ? (
        <form method="post" action={`${ticket.url}/join`}>
          <button className="button">Join</button>
        </form>
      ) : (
        <Stub {...ticket} />
      )}
      <a className="button quiet" href={`${ticket.url}/event.ics`}>
        Add to calendar
      </a>
    </>
  );
}

function leaveLabel({ registration }: Ticket): string {
  return registration.status === 'waiting' ? 'Leave the waitlist' : 'Cancel my registration';
}

export function renderTicket(
  ticket: Ticket,
  { aheadInLine, signUpUrl }: { aheadInLine: number; signUpUrl: string | null },
): RenderedPage {
  const state = stateOf(ticket, aheadInLine);
  const page = renderNotice({
    business: ticket.business,
    title: ticket.event.title,
    extraCss: TICKET_CSS,
    children: (
      <>
        <p className={`state ${state.tone}`}>
          <b>{state.title}</b>
          {state.text}
        </p>
        <Facts event={ticket.event} />
        {hasValidTicket(ticket) && <Admission {...ticket} />}
        {signUpUrl && (
          <a className="button quiet" href={signUpUrl}>
            Register again
          </a>
        )}
        {mayCancel(ticket) && (
          <a className="leave" href={`${ticket.url}/cancel`}>
            {leaveLabel(ticket)}
          </a>
        )}
      </>
    ),
  });
  return { ...page, mayRedirect: mayJoin(ticket) };
}

export function renderCancelQuestion(ticket: Ticket): RenderedPage {
  const { business, event, registration, url } = ticket;
  const isWaiting = registration.status === 'waiting';
  return renderNotice({
    business,
    title: isWaiting ? 'Leave the waitlist?' : 'Give up your seat?',
    text: `Your ${isWaiting ? 'place in line for' : 'seat at'} ${event.title} will go to someone else.`,
    extraCss: TICKET_CSS,
    children: (
      <>
        <Facts event={event} />
        <form method="post">
          <button className="button">{leaveLabel(ticket)}</button>
        </form>
        <a className="button quiet" href={url}>
          {isWaiting ? 'Keep my place' : 'Keep my seat'}
        </a>
      </>
    ),
  });
}
