import type { Stage } from '@/domain/contacts/types';

interface DemoPerson {
  phone: string | null;
  email: string | null;
  stage: Stage;
  source: string;
  tags: string[];
}

function person(
  phone: string | null,
  mailbox: string | null,
  stage: Stage,
  source: string,
  ...tags: string[]
): DemoPerson {
  return { phone, email: mailbox && `${mailbox}@example.com`, stage, source, tags };
}

/** Every number is in the 555-01xx range that is kept for fiction. */
export const PEOPLE = {
  'Grace Okafor': person('+17185550111', 'grace.okafor', 'customer', 'Referral', 'upkeep', 'vip'),
  'Tom Becker': person('+19145550112', 'tom.becker', 'customer', 'Yard sign', 'upkeep'),
  'Elena Petrova': person('+13475550113', 'elena.petrova', 'customer', 'Instagram', 'balcony'),
  'Marcus Webb': person('+16465550114', 'marcus.webb', 'lost', 'Home show', 'patio'),
  'Priya Nair': person('+19175550115', 'priya.nair', 'qualified', 'Referral', 'rooftop'),
  'Daniel Kim': person('+12015550116', 'daniel.kim', 'qualified', 'Home show', 'patio'),
  'Sofia Moreno': person('+17185550117', 'sofia.moreno', 'qualified', 'Walk-in', 'commercial'),
  'Hannah Walsh': person(null, 'hannah.walsh', 'lead', 'Newsletter', 'native plants'),
  'Omar Haddad': person('+19295550119', null, 'lead', 'Yard sign', 'backyard'),
  'Maya Chen': person('+13475550120', 'maya.chen', 'qualified', 'Instagram', 'backyard'),
  'Ruth Abramson': person('+15165550121', 'ruth.abramson', 'customer', 'Referral', 'upkeep'),
  "Liam O'Connor": person('+19175550122', 'liam.oconnor', 'lead', 'Home show', 'backyard'),
  'Aisha Rahman': person('+16465550123', 'aisha.rahman', 'lead', 'Facebook', 'balcony'),
  'Noah Fischer': person('+19145550124', 'noah.fischer', 'lead', 'Newsletter', 'native plants'),
};

export type DemoName = keyof typeof PEOPLE;
