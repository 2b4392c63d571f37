import { BusinessFields } from '@/components/settings/BusinessFields';
import { Fact } from '@/components/settings/Fact';
import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { Card, FormScreen, LinkRow, Screen, ScrollBody, TextField } from '@/components/ui';
import { countryName, zoneCity } from '@/domain/core/places';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useBusinessForm } from '@/hooks/useSettings';

const TITLE = 'Business details';

function BusinessForm() {
  const form = useBusinessForm();
  const { open } = useNavigator();
  return (
    <FormScreen title={TITLE} form={form} saveLabel="Save details">
      <BusinessFields field={form.field} />
      <TextField
        label="Postal address"
        hint="Shown at the bottom of your emails. A PO box will do."
        multiline
        {...form.field('postalAddress')}
      />
      <LinkRow
        icon="trash-outline"
        tone="red"
        title="Delete workspace"
        onPress={() => open('DeleteWorkspace')}
      />
    </FormScreen>
  );
}

function BusinessFacts() {
  const { name, country, timezone, currency, postalAddress } = useSession().workspace;
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <OwnerOnlyNote what="change these details" />
        <Card>
          <Fact label="Business name" value={name} />
          <Fact label="Country" value={countryName(country)} />
          <Fact label="Time zone" value={zoneCity(timezone)} />
          <Fact label="Currency" value={currency} />
          <Fact label="Postal address" value={postalAddress || 'None yet'} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

export function BusinessScreen() {
  return useSession().isOwner ? <BusinessForm /> : <BusinessFacts />;
}
