import { ImageField } from '@/components/images/ImageField';
import { ColorField } from '@/components/pages/ColorField';
import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { Column, FormScreen, Row, Screen, ScrollBody, TextField } from '@/components/ui';
import { fillBlanks } from '@/domain/pages/blanks';
import { LOGO_FIT } from '@/domain/pages/photos';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import { BLANK_EXAMPLES } from '@/domain/pages/templates/examples';
import type { Brand } from '@/domain/workspaces/types';
import { useSession } from '@/hooks/core/useSession';
import { useBrandForm } from '@/hooks/useBrand';

const SAMPLES = [
  PAGE_TEMPLATES.consultation.content,
  fillBlanks(PAGE_TEMPLATES.quote.content, BLANK_EXAMPLES),
];

function Samples({ brand }: { brand?: Brand }) {
  return (
    <Row>
      {SAMPLES.map((content) => (
        <Column key={content.slug} fill>
          <PageThumbnail content={content} brand={brand} />
        </Column>
      ))}
    </Row>
  );
}

function BrandForm() {
  const { form, brand } = useBrandForm();
  const logo = form.field('logoImageId');
  return (
    <FormScreen
      title="Brand"
      subtitle="On all your pages and emails"
      form={form}
      saveLabel="Save brand"
    >
      <Samples brand={brand} />
      <ColorField
        label="Color"
        hint="Pick one or type your own. Text stays readable on any color."
        {...form.field('color')}
      />
      <ImageField
        label="Logo"
        hint="Takes the place of your name at the top of a page"
        error={logo.error}
        {...LOGO_FIT}
        value={logo.value ? { id: logo.value } : null}
        onChange={(picture) => logo.onChange(picture?.id ?? null)}
      />
      <TextField
        label="Privacy policy link"
        kind="link"
        placeholder="example.com/privacy"
        hint="Shown under every form"
        {...form.field('privacyUrl')}
      />
    </FormScreen>
  );
}

export function BrandSettingsScreen() {
  if (useSession().isOwner) return <BrandForm />;
  return (
    <Screen title="Brand">
      <ScrollBody>
        <Samples />
        <OwnerOnlyNote what="change the logo, the color and the privacy link" />
      </ScrollBody>
    </Screen>
  );
}
