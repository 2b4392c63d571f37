import { LOOPBACK } from '../../addresses';

/** The deployment's one mail account, which both mail servers know. */
export const MAIL_ACCOUNT = {
  host: LOOPBACK,
  user: 'mail@tendril.example',
  password: 'a-password-for-development',
  tls: false,
};
