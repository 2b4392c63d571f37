import type { DemoName } from './people';

export interface Thread {
  with: DemoName;
  /** An email thread has a subject, and a text thread has none. */
  subject?: string;
  starts: { day: number; at: string } | { minutesAgo: number };
  assignee?: 'owner' | 'member';
  isUnread?: boolean;
  lines: [speaker: 'contact' | 'owner' | 'member', text: string][];
}

export const THREADS: Thread[] = [
  {
    with: 'Marcus Webb',
    starts: { day: -9, at: '11:20' },
    lines: [
      ['member', 'Hi Marcus, Jordan at Willow & Fern. Any questions about the patio estimate?'],
      ['contact', "Thanks, but we've decided to sell the house, so we won't go ahead."],
      ['contact', 'STOP'],
    ],
  },
  {
    with: 'Elena Petrova',
    subject: 'The balcony looks wonderful',
    starts: { day: -5, at: '09:05' },
    assignee: 'owner',
    lines: [
      [
        'contact',
        'Alex, we have had breakfast out there every day since you finished. How often should I water the two junipers?',
      ],
      [
        'owner',
        'Hi Elena,\n\nThat made our morning. Water them deeply once a week, or whenever the top two inches of soil are dry.\n\nAlex',
      ],
    ],
  },
  {
    with: 'Tom Becker',
    starts: { day: -3, at: '14:40' },
    assignee: 'member',
    lines: [
      [
        'member',
        'Hi Tom, we can prune the apple trees next week. Is the side gate still the best way in?',
      ],
      ['contact', "Yes, I'll leave it unlatched. The dog will be indoors."],
      ['member', "Perfect. We'll take the cuttings away too."],
    ],
  },
  {
    with: 'Sofia Moreno',
    subject: 'Planters for the café',
    starts: { day: -2, at: '10:15' },
    assignee: 'member',
    lines: [
      [
        'contact',
        'Hello! Our sidewalk seating permit came through. Could you price six long planters to screen the tables from the street?',
      ],
      [
        'member',
        'Congratulations, Sofia!\n\nSix cedar planters with grasses and herbs come to about $2,900, planted and delivered. May I stop by to measure?\n\nJordan',
      ],
      ['contact', 'Please do. Any day before 11 is quiet, and the coffee is on us.'],
    ],
  },
  {
    with: 'Hannah Walsh',
    subject: 'Native plants for a shady yard',
    starts: { day: -1, at: '19:48' },
    isUnread: true,
    lines: [
      [
        'contact',
        'Hi,\n\nOur yard sits under a huge maple and the lawn has given up. Do you design with native plants, and what does a first visit cost?\n\nHannah',
      ],
    ],
  },
  {
    with: 'Priya Nair',
    subject: 'Your rooftop plan',
    starts: { minutesAgo: 190 },
    assignee: 'owner',
    isUnread: true,
    lines: [
      [
        'owner',
        'Hi Priya,\n\nThe engineer says that the roof can carry the pergola and all eight planters. With irrigation, the estimate is $14,200.\n\nAlex',
      ],
      [
        'contact',
        'Great news! The co-op board meets next week. Could we go over the lighting on a call before then?',
      ],
    ],
  },
  {
    with: 'Omar Haddad',
    starts: { minutesAgo: 65 },
    isUnread: true,
    lines: [
      [
        'contact',
        'Saw your sign on 8th Street. Do you take on small backyards? Ours is about 20 by 30 feet.',
      ],
    ],
  },
  {
    with: 'Maya Chen',
    starts: { minutesAgo: 40 },
    assignee: 'owner',
    isUnread: true,
    lines: [
      ['owner', 'Hi Maya, Alex here. Did you get a chance to look at the two sketches?'],
      ['contact', 'We love the one with the curved path!'],
      ['owner', 'My favorite too. It leaves room for raised beds by the back fence.'],
      ['contact', "Let's do it. How soon could you start?"],
    ],
  },
];
