import type { ReactNode } from 'react';

import { ImageField } from '@/components/images/ImageField';
import { FormScreen, TextField } from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import { INSTAGRAM_SHAPES, MAX_POST_LENGTH } from '@/domain/social/posts';
import type { PostContent } from '@/domain/social/types';
import type { Form } from '@/hooks/core/useSchemaForm';
import { useIsOnline } from '@/hooks/core/useStore';

interface Props {
  title: string;
  form: Form<PostContent>;
  /** Goes above the text. */
  children: ReactNode;
}

export function PostForm({ title, form, children }: Props) {
  const isOnline = useIsOnline();
  const { networks, text } = form.values;
  const isForInstagram = networks.includes('instagram');
  const length = `${formatCount([...text].length)} of Instagram's ${formatCount(MAX_POST_LENGTH.instagram)} characters`;
  return (
    <FormScreen title={title} form={form} saveLabel="Post now" saveDisabled={!isOnline}>
      {children}
      <TextField
        label="Text"
        placeholder="What's new?"
        hint={isForInstagram ? length : null}
        multiline
        {...form.field('text')}
      />
      <ImageField
        label={isForInstagram ? 'Photo' : 'Photo (optional)'}
        hint={isForInstagram ? 'A tall or very wide photo is cropped to fit Instagram' : null}
        shapes={isForInstagram ? INSTAGRAM_SHAPES : undefined}
        {...form.field('image')}
      />
    </FormScreen>
  );
}
