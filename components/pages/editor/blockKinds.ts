import type { IconName } from '@/constants/icons';
import type { BlockType } from '@/domain/pages/types';

export const BLOCK_ICONS: Record<BlockType, IconName> = {
  hero: 'sparkles-outline',
  heading: 'text-outline',
  text: 'reader-outline',
  image: 'image-outline',
  form: 'clipboard-outline',
  button: 'arrow-forward-circle-outline',
  video: 'play-circle-outline',
  benefits: 'checkmark-done-outline',
  testimonial: 'chatbox-ellipses-outline',
  faq: 'help-circle-outline',
  event: 'ticket-outline',
};

/** The blocks that can be added. An event block comes only with an event. */
export const BLOCK_PURPOSES: Record<Exclude<BlockType, 'event'>, string> = {
  hero: 'A big headline with a button and a photo',
  heading: 'A title for what follows',
  text: 'Paragraphs with bold, italics, lists and links',
  image: 'A photo from your library',
  form: 'Turns visitors into contacts',
  button: 'A link, a call, an email or a jump to the form',
  video: 'From YouTube or Vimeo',
  benefits: 'A few reasons to say yes',
  testimonial: 'What a customer said',
  faq: 'Settles doubts before they are raised',
};
