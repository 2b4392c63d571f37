import type { StandIn, StandInContext } from '../core/standIn';
import { createCorrespondent } from './correspondent';
import { startImap } from './imap';
import { emailPanel } from './panel';
import { startSmtp } from './smtp';

/** A real SMTP server and a real IMAP server, and the people on the other side of them. */
export async function startEmail(context: StandInContext, ports: { smtp?: number; imap?: number }) {
  const smtp = await startSmtp(context, ports.smtp);
  const imap = await startImap(context, ports.imap);
  const correspondent = createCorrespondent(imap.append);
  return {
    config: { smtp: smtp.config, imap: imap.config },
    panel: emailPanel(correspondent, context.sent),
    control: { ...correspondent, refuse: smtp.refuse, accept: smtp.accept },
    stop: () => Promise.all([smtp.stop(), imap.stop()]),
  } satisfies StandIn;
}
