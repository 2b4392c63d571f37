import { ImageField } from '@/components/images/ImageField';
import { LinkRow, ScrollBody, SectionHeading, Text, TextField } from '@/components/ui';
import { MAX_SLUG_LENGTH, slugify } from '@/domain/core/text';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { renamePage } from '@/domain/pages/editing';
import { problemsOfSettings, type Problem } from '@/domain/pages/problems';
import type { EventView, Page, PageContent } from '@/domain/pages/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import type { ChangePage } from '@/hooks/usePageEditor';
import { usePageUrl } from '@/hooks/usePages';
import { listingOf } from '@/site/pages/listing';

import { fieldsOf, problemsUnder } from './binding';
import { LookPicker } from './LookPicker';

interface Props {
  page: Page;
  event: EventView | null;
  change: ChangePage;
  slugProblems: Problem[];
}

function ListingFields({ page: { content }, event, change }: Omit<Props, 'slugProblems'>) {
  const shown = listingOf({ content, event });
  const { typed, chosen } = fieldsOf(content.listing, {
    isStrict: true,
    problems: problemsUnder(problemsOfSettings(content), 'listing'),
    patch: (patch, typedField) =>
      change(
        (before) => ({ ...before, listing: { ...before.listing, ...patch } }),
        typedField && `listing.${typedField}`,
      ),
  });
  return (
    <>
      <SectionHeading title="In search and on social" />
      <Text variant="small" color="muted">
        Whatever you leave empty is taken from the page.
      </Text>
      <TextField label="Preview title" placeholder={shown.title} {...typed('title')} />
      <TextField
        label="Preview description"
        placeholder={shown.description}
        {...typed('description')}
        multiline
      />
      <ImageField label="Preview image" {...chosen('picture')} />
    </>
  );
}

export function PageSettings({ slugProblems, ...props }: Props) {
  const { page, change } = props;
  const { content, live } = page;
  const { open } = useNavigator();
  const slug = slugify(content.slug);
  const url = usePageUrl(slug) ?? `/${slug}`;
  const { typed, chosen } = fieldsOf<PageContent>(content, {
    isStrict: true,
    problems: [...problemsOfSettings(content), ...slugProblems],
    patch: (patch, typedField) => change((before) => ({ ...before, ...patch }), typedField),
  });

  return (
    <ScrollBody>
      <TextField
        label="Page name"
        hint="Shown as the source of the contacts that it brings"
        maxLength={MAX_TITLE_LENGTH}
        {...typed('title')}
        onChange={(title) => change((before) => renamePage(before, title, live !== null), 'title')}
      />
      <TextField
        label="Address"
        kind="code"
        hint={live && live.slug !== slug ? `${url}\nThe old address will lead here.` : url}
        maxLength={MAX_SLUG_LENGTH}
        {...typed('slug')}
      />
      <SectionHeading title="Look" />
      <LookPicker {...chosen('look')} />
      <LinkRow
        icon="color-palette-outline"
        title="Brand"
        detail="Your logo, color and privacy link"
        onPress={() => open('BrandSettings')}
      />
      <ListingFields {...props} />
    </ScrollBody>
  );
}
