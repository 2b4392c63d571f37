import type { IconName } from './icons';

/** `hint` fills a tablet's detail pane until something in the list is chosen. */
export const SECTIONS = {
  inbox: { label: 'Inbox', icon: 'file-tray-outline', hint: 'Choose a conversation' },
  contacts: { label: 'Contacts', icon: 'people-outline', hint: 'Choose a contact' },
  calls: { label: 'Calls', icon: 'call-outline', hint: 'Choose a call, or dial a number' },
  pages: { label: 'Pages', icon: 'browsers-outline', hint: 'Choose a page' },
  sequences: { label: 'Sequences', icon: 'paper-plane-outline', hint: 'Choose a sequence' },
  events: { label: 'Events', icon: 'ticket-outline', hint: 'Choose an event' },
  templates: { label: 'Templates', icon: 'copy-outline', hint: 'Choose a template' },
  social: { label: 'Social', icon: 'share-social-outline', hint: 'Choose an account' },
  calendar: { label: 'Calendar', icon: 'calendar-outline', hint: 'Choose a sales call' },
  tasks: { label: 'Tasks', icon: 'checkmark-circle-outline', hint: 'Choose a task' },
  payments: { label: 'Payments', icon: 'card-outline', hint: 'Choose a payment link' },
  reviews: { label: 'Reviews', icon: 'star-outline', hint: 'Choose a review request' },
  settings: { label: 'Settings', icon: 'settings-outline', hint: 'Choose a setting' },
} as const satisfies Record<string, { label: string; icon: IconName; hint: string }>;

export type Section = keyof typeof SECTIONS;

export const SECTION_GROUPS: { title: string; sections: Section[] }[] = [
  { title: 'Customers', sections: ['inbox', 'contacts', 'calls'] },
  { title: 'Marketing', sections: ['pages', 'sequences', 'events', 'templates', 'social'] },
  { title: 'Sales', sections: ['calendar', 'tasks', 'payments', 'reviews'] },
  { title: 'Workspace', sections: ['settings'] },
];

export const PILL_BAR_SECTIONS: Section[] = ['inbox', 'contacts', 'pages', 'sequences'];
