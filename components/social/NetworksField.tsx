import { Card, Checkbox, Column, Field, IconTile, Row, Text } from '@/components/ui';
import {
  META_NETWORKS,
  NETWORK_LABELS,
  type MetaNetwork,
  type SocialAccount,
} from '@/domain/social/types';
import type { FieldProps } from '@/hooks/core/useSchemaForm';

import { NETWORK_LOOKS } from './networks';

interface Props extends FieldProps<MetaNetwork[]> {
  accounts: SocialAccount[];
}

function describe(account: SocialAccount | undefined): string {
  if (!account) return 'Not connected';
  return account.status === 'connected' ? account.name : 'Reconnect it in Settings › Channels';
}

export function NetworksField({ accounts, value, onChange, error }: Props) {
  const toggle = (network: MetaNetwork, isOn: boolean) =>
    onChange(META_NETWORKS.filter((each) => (each === network ? isOn : value.includes(each))));
  return (
    <Field label="Post to" error={error}>
      <Card>
        {META_NETWORKS.map((network) => {
          const account = accounts.find(({ id }) => id === network);
          const isChosen = value.includes(network);
          return (
            <Row key={network} gap="md">
              <IconTile name={NETWORK_LOOKS[network].icon} tone={NETWORK_LOOKS[network].tone} />
              <Column gap="none" fill>
                <Text variant="strong">{NETWORK_LABELS[network]}</Text>
                <Text variant="small" color="muted" numberOfLines={2}>
                  {describe(account)}
                </Text>
              </Column>
              <Checkbox
                label={NETWORK_LABELS[network]}
                value={isChosen}
                disabled={account?.status !== 'connected' && !isChosen}
                onChange={(isOn) => toggle(network, isOn)}
              />
            </Row>
          );
        })}
      </Card>
    </Field>
  );
}
