import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberPicker } from '@/components/team/MemberField';
import { Card, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { size, space } from '@/constants/theme';
import type { Contact, TextConsent } from '@/domain/contacts/types';
import { useContactEdits } from '@/hooks/useContactActions';
import { useMemberName } from '@/hooks/useMembers';

import { PermissionsSheet } from './PermissionsSheet';

const CONSENT_SUMMARIES: Record<TextConsent, string> = {
  given: 'Agreed to texts',
  declined: 'No automatic texts',
  notAsked: 'No opt-outs',
};

function summarizeConsent({ smsOptOut, emailOptOut, smsConsent }: Contact): string {
  if (smsOptOut) return emailOptOut ? 'No texts or email' : 'No texts';
  return emailOptOut ? 'No email' : CONSENT_SUMMARIES[smsConsent];
}

function Fact({ label, value, onPress }: { label: string; value: string; onPress?: () => void }) {
  const row = (
    <Row style={styles.fact}>
      <Text color="muted">{label}</Text>
      <Text style={styles.value} fill>
        {value}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress}>
      {row}
    </Touchable>
  );
}

export function FactsCard({ contact }: { contact: Contact }) {
  const { ownerMemberId, trafficSource } = contact;
  const { setMemberInCharge } = useContactEdits(contact.id);
  const inCharge = useMemberName(ownerMemberId) ?? (ownerMemberId ? 'A teammate' : 'Nobody');
  const [sheet, setSheet] = useState<'member' | 'consent' | null>(null);
  const close = () => setSheet(null);

  return (
    <Card style={styles.card}>
      <Fact label="Source" value={contact.source} />
      <Divider />
      {trafficSource !== null && (
        <>
          <Fact label="Came from" value={trafficSource} />
          <Divider />
        </>
      )}
      <Fact label="In charge" value={inCharge} onPress={() => setSheet('member')} />
      {(contact.phone !== null || contact.email !== null) && (
        <>
          <Divider />
          <Fact
            label="Consent"
            value={summarizeConsent(contact)}
            onPress={() => setSheet('consent')}
          />
        </>
      )}
      {sheet === 'member' && (
        <MemberPicker
          title="Member in charge"
          value={ownerMemberId}
          nobody={{ label: 'Nobody', onPick: () => setMemberInCharge.run(null) }}
          onPick={setMemberInCharge.run}
          onClose={close}
        />
      )}
      {sheet === 'consent' && <PermissionsSheet contact={contact} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  fact: { minHeight: size.touch, paddingVertical: space.sm },
  value: { textAlign: 'right', fontWeight: '500' },
});
