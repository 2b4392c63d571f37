import { ImageField } from '@/components/images/ImageField';
import { Field, LinkRow, optionsOf, Segments, TextField } from '@/components/ui';
import { MAX_ITEMS } from '@/domain/pages/schema';
import type { Block, BlockOf, BlockType } from '@/domain/pages/types';
import { useNavigator } from '@/hooks/core/useNavigator';

import { fieldsOf, type Binding } from './binding';
import { FormFields } from './FormFields';
import { PartList } from './PartList';
import { RichTextField } from './RichTextField';

const ACTIONS = optionsOf({ link: 'Link', call: 'Call', email: 'Email', form: 'The form' });
const TARGETS = {
  link: { label: 'Web address', kind: 'link', placeholder: 'example.com/prices' },
  call: { label: 'Phone number', kind: 'phone' },
  email: { label: 'Email address', kind: 'email' },
} as const;
const ITEM_WORDS = {
  benefits: { noun: 'Benefit', text: 'In a sentence' },
  faq: { noun: 'Question', text: 'Answer' },
};

interface Props<Type extends BlockType> {
  block: BlockOf<Type>;
  binding: Binding<BlockOf<Type>>;
}

function PhotoFields({ block, binding }: Props<'hero' | 'image'>) {
  const { typed, chosen } = fieldsOf(block, binding);
  return (
    <>
      <ImageField label="Photo" {...chosen('picture')} />
      {block.picture && (
        <TextField
          label="Alt text"
          hint="Says what the photo shows, for people who can't see it"
          {...typed('alt')}
        />
      )}
    </>
  );
}

function HeroFields({ block, binding }: Props<'hero'>) {
  const { typed } = fieldsOf(block, binding);
  return (
    <>
      <TextField label="Line above the headline" {...typed('eyebrow')} />
      <TextField label="Headline" {...typed('title')} submitBehavior="blurAndSubmit" multiline />
      <TextField label="Introduction" {...typed('text')} multiline />
      <TextField
        label="Button label"
        hint="It jumps to the page's form. Leave it empty for no button."
        {...typed('buttonLabel')}
      />
    </>
  );
}

function ButtonFields({ block, binding }: Props<'button'>) {
  const { typed } = fieldsOf(block, binding);
  const target = typed('target');
  return (
    <>
      <TextField label="Button label" {...typed('buttonLabel')} />
      <Field label="Where it leads" error={block.action === 'form' ? target.error : null}>
        <Segments
          options={ACTIONS}
          value={block.action}
          onChange={(action) => action !== block.action && binding.patch({ action, target: '' })}
        />
      </Field>
      {block.action !== 'form' && <TextField {...TARGETS[block.action]} {...target} />}
    </>
  );
}

function VideoFields({ block, binding }: Props<'video'>) {
  const { typed } = fieldsOf(block, binding);
  return (
    <>
      <TextField
        label="Video address"
        kind="link"
        hint="From YouTube or Vimeo. Nothing loads from them until a visitor taps play."
        {...typed('url')}
      />
      <TextField label="Caption" {...typed('title')} />
    </>
  );
}

/** A sample shows only as a hint, so that none of it is left once a real quote is typed. */
function TestimonialFields({ block, binding }: Props<'testimonial'>) {
  const { typed } = fieldsOf(block.isSample ? { ...block, text: '' } : block, binding);
  return (
    <>
      <TextField
        label="What your customer said"
        hint={block.isSample ? 'This is a sample. Type real words, or delete the block.' : null}
        placeholder={block.text}
        {...typed('text')}
        onChange={(text) => binding.patch({ text, isSample: false }, 'text')}
        multiline
      />
      <TextField label="Who said it" kind="name" {...typed('author')} />
    </>
  );
}

function ItemFields({ block, binding }: Props<'benefits' | 'faq'>) {
  const words = ITEM_WORDS[block.type];
  return (
    <>
      <TextField label="Title" {...fieldsOf(block, binding).typed('title')} />
      <PartList
        noun={words.noun}
        parts={block.items}
        blank={{ id: '', title: '', text: '' }}
        limits={{ min: 1, max: MAX_ITEMS }}
        path="items"
        binding={binding}
        onChange={(items, typedField) => binding.patch({ items }, typedField)}
        renderFields={(item, its) => (
          <>
            <TextField label={words.noun} {...fieldsOf(item, its).typed('title')} />
            <TextField label={words.text} {...fieldsOf(item, its).typed('text')} multiline />
          </>
        )}
      />
    </>
  );
}

function EventLink({ eventId }: { eventId: string }) {
  const { open } = useNavigator();
  return (
    <LinkRow
      icon="ticket-outline"
      title="Open the event"
      detail="Its title, description, cover, time and place are set there"
      onPress={() => open('EventDetail', { eventId })}
    />
  );
}

export function BlockFields(props: { block: Block; binding: Binding<object>; pageId: string }) {
  const { block, binding, pageId } = props;
  switch (block.type) {
    case 'hero':
      return (
        <>
          <HeroFields block={block} binding={binding} />
          <PhotoFields block={block} binding={binding} />
        </>
      );
    case 'heading':
      return <TextField label="Heading" {...fieldsOf(block, binding).typed('title')} />;
    case 'text':
      return <RichTextField label="Text" {...fieldsOf(block, binding).typed('text')} />;
    case 'image':
      return (
        <>
          <PhotoFields block={block} binding={binding} />
          <TextField label="Caption" {...fieldsOf(block, binding).typed('caption')} />
        </>
      );
    case 'form':
      return <FormFields block={block} binding={binding} pageId={pageId} />;
    case 'button':
      return <ButtonFields block={block} binding={binding} />;
    case 'video':
      return <VideoFields block={block} binding={binding} />;
    case 'testimonial':
      return <TestimonialFields block={block} binding={binding} />;
    case 'benefits':
    case 'faq':
      return <ItemFields block={block} binding={binding} />;
    case 'event':
      return <EventLink eventId={pageId} />;
  }
}
