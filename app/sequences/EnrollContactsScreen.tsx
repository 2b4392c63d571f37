import { ContactField } from '@/components/contacts/ContactField';
import { TagPicker } from '@/components/sequences/pickers';
import {
  Banner,
  DateTimeField,
  Field,
  FormScreen,
  LoadedScreen,
  optionsOf,
  PickerField,
  Segments,
  SelectField,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { STAGE_LABELS } from '@/domain/contacts/types';
import { countOf } from '@/domain/core/text';
import type { LiveSequence } from '@/domain/sequences/types';
import { useIsOnline } from '@/hooks/core/useStore';
import { useEnrollForm } from '@/hooks/useEnrollForm';
import { useStartNote } from '@/hooks/useEnrollments';
import { useLiveSequence } from '@/hooks/useSequences';

const WHO = optionsOf({ contact: 'One contact', tag: 'By tag', stage: 'By stage' });
const WHEN = [
  { value: false, label: 'Now' },
  { value: true, label: 'Later' },
];

function whoIsLeftOut({ allowsReentry, goals }: LiveSequence): string {
  const inIt = allowsReentry ? 'is in it now' : 'is or has been in it';
  return `Whoever ${inIt}${goals.length > 0 ? ', or has reached its goal,' : ''} is left out.`;
}

function EnrollForm({ sequence }: { sequence: LiveSequence }) {
  const { form, count } = useEnrollForm(sequence.id);
  const isOnline = useIsOnline();
  const startNote = useStartNote();
  const { who, isLater, startsAt } = form.values;
  const tag = form.field('tag');
  return (
    <FormScreen
      title="Enroll"
      subtitle={sequence.title}
      form={form}
      saveLabel={count ? `Enroll ${countOf(count, 'contact')}` : 'Enroll'}
      saveDisabled={!isOnline || count === 0}
    >
      <Field label="Who">
        <Segments options={WHO} {...form.field('who')} />
      </Field>
      {who === 'contact' && <ContactField label="Contact" {...form.field('contactId')} />}
      {who === 'tag' && (
        <PickerField
          label="Tag"
          placeholder="Choose a tag"
          text={tag.value}
          error={tag.error}
          renderPicker={(close) => (
            <TagPicker value={tag.value} onPick={tag.onChange} onClose={close} />
          )}
        />
      )}
      {who === 'stage' && (
        <SelectField label="Stage" options={optionsOf(STAGE_LABELS)} {...form.field('stage')} />
      )}
      {count !== undefined && (
        <Banner
          tone="brand"
          icon="people-outline"
          title={countOf(count, 'contact matches', 'contacts match')}
          text={whoIsLeftOut(sequence)}
        />
      )}
      <Field label="When" hint={isLater ? null : startNote(sequence, null)}>
        <Segments options={WHEN} {...form.field('isLater')} />
      </Field>
      {isLater && (
        <DateTimeField
          label="Start"
          hint={startsAt ? startNote(sequence, startsAt) : null}
          {...form.field('startsAt')}
        />
      )}
    </FormScreen>
  );
}

export function EnrollContactsScreen({ route }: ScreenProps<'EnrollContacts'>) {
  return (
    <LoadedScreen title="Enroll" noun="sequence" source={useLiveSequence(route.params.sequenceId)}>
      {(sequence) => <EnrollForm sequence={sequence} />}
    </LoadedScreen>
  );
}
