import type { Wording } from '@/domain/sales/linkMessage';

export const REVIEW_WORDING: Wording = {
  subject: 'How did we do?',
  body: 'Hi {{first_name|there}}, thank you for choosing {{business}}! Could you spare a minute to tell others how it went?',
};
