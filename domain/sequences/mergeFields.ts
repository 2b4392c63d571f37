import type { Contact } from '@/domain/contacts/types';
import { formatPhone } from '@/domain/core/phone';
import { capitalize } from '@/domain/core/text';
import type { Workspace } from '@/domain/workspaces/types';

/** Each field's name for people, and the fallback that it is inserted with. */
export const MERGE_FIELDS = {
  first_name: { label: 'First name', fallback: 'there' },
  name: { label: 'Name', fallback: 'friend' },
  business: { label: 'Business', fallback: '' },
  sender: { label: 'Sender', fallback: '' },
  business_phone: { label: 'Business phone', fallback: 'our office' },
  page_link: { label: 'Page link', fallback: '' },
  event_title: { label: 'Event', fallback: 'our event' },
  event_date: { label: 'Event date', fallback: '' },
  event_time: { label: 'Event time', fallback: '' },
  event_place: { label: 'Event place', fallback: '' },
  ticket_link: { label: 'Ticket link', fallback: '' },
} as const;

export type MergeField = keyof typeof MERGE_FIELDS;
export type MergeValues = Partial<Record<MergeField, string>>;

export const COMMON_FIELDS: readonly MergeField[] = [
  'first_name',
  'name',
  'business',
  'sender',
  'business_phone',
];
export const EVENT_FIELDS: readonly MergeField[] = [
  'event_title',
  'event_date',
  'event_time',
  'event_place',
  'ticket_link',
];

const TAG = /( ?)\{\{([^{}|]*)(?:\|([^{}]*))?\}\}/g;
const HALF_TAG = /\{\{[^{}\s]{0,30}\}?|\{[\w |]{1,40}\}\}?|\}\}/g;
const TITLE = /^(mr|mrs|ms|mx|miss|dr|prof|rev)\.?$/i;

function isMergeField(name: string): name is MergeField {
  return Object.keys(MERGE_FIELDS).includes(name);
}

/** "First name" and " first_name " both mean first_name. */
function fieldNamed(typed: string): MergeField | null {
  const name = typed
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return isMergeField(name) ? name : null;
}

/** A field as it is written in a text: `{{first_name|there}}`. */
export function mergeTag(field: MergeField): string {
  const { fallback } = MERGE_FIELDS[field];
  return fallback ? `{{${field}|${fallback}}}` : `{{${field}}}`;
}

/** The known fields in a text, each with the fallback written beside it. */
export function fieldsIn(text: string): { field: MergeField; fallback: string }[] {
  return [...text.matchAll(TAG)].flatMap(([, , name = '', fallback = '']) => {
    const field = fieldNamed(name);
    return field ? [{ field, fallback: fallback.trim() }] : [];
  });
}

/** Whatever looks like a field but would reach the reader unfilled, as it was typed. */
export function unknownFieldsIn(text: string): string[] {
  const unknown = [...text.matchAll(TAG)].filter(([, , name = '']) => !fieldNamed(name));
  const halves = text.replace(TAG, ' ').match(HALF_TAG) ?? [];
  return [...unknown.map(([tag]) => tag.trim()), ...halves];
}

/** An empty field gives way to its fallback. With neither, it takes the space before it along. */
export function fillMergeFields(text: string, values: MergeValues): string {
  return text.replace(TAG, (tag, space: string, name: string, fallback: string = '') => {
    const field = fieldNamed(name);
    if (!field) return tag;
    const value = values[field] || fallback.trim();
    return value && space + value;
  });
}

/** "Dr. Ana Ruiz", "Ruiz, Ana" and "ana ruiz" are all greeted as Ana. */
function firstNameOf(name: string): string {
  const givenFirst = name.replace(/^[^\s,]+,\s*(?=\S)/, '');
  const word = givenFirst.split(/[\s,]+/).find((each) => !TITLE.test(each)) ?? '';
  return word === word.toLowerCase() ? capitalize(word) : word;
}

/** The fields that need only the contact, the business and the name of the member who writes. */
export function mergeValuesFor(
  contact: Pick<Contact, 'name' | 'isNamed'> | null,
  workspace: Workspace,
  sender: string,
): MergeValues {
  const name = contact?.isNamed ? contact.name : '';
  const { centralNumber, country } = workspace;
  return {
    first_name: firstNameOf(name),
    name,
    business: workspace.name,
    sender,
    business_phone: centralNumber ? formatPhone(centralNumber, country) : '',
  };
}
