import { Card, Column, Divider, Row, SelectField, SwitchField } from '@/components/ui';
import { zoneLabel } from '@/domain/events/wording';
import type { SendingHours } from '@/domain/sequences/types';
import { hourLabel } from '@/domain/sequences/wording';
import { useSession } from '@/hooks/core/useSession';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';

const HOURS = Array.from({ length: 25 }, (_, hour) => ({ value: hour, label: hourLabel(hour) }));

export function SettingsCard({ editor }: { editor: SequenceEditor }) {
  const { isReadOnly: disabled, change } = editor;
  const { sendingHours: hours, allowsReentry } = editor.content;
  const zone = zoneLabel(useSession().workspace.timezone);
  const changeHours = (patch: Partial<SendingHours>) =>
    change({ sendingHours: { ...hours, ...patch } });
  return (
    <Card>
      <SwitchField
        label="Sending hours"
        hint={
          hours.isOn
            ? `Texts wait for these hours, ${zone}. The answer to a sign-up never waits.`
            : 'Texts go at any hour. Marketing texts at night are unlawful in many places.'
        }
        disabled={disabled}
        value={hours.isOn}
        onChange={(isOn) => changeHours({ isOn })}
      />
      {hours.isOn && (
        <Row gap="md">
          <Column fill>
            <SelectField
              label="From"
              options={HOURS.slice(0, hours.until)}
              disabled={disabled}
              value={hours.from}
              onChange={(from) => changeHours({ from })}
            />
          </Column>
          <Column fill>
            <SelectField
              label="Until"
              options={HOURS.slice(hours.from + 1)}
              disabled={disabled}
              value={hours.until}
              onChange={(until) => changeHours({ until })}
            />
          </Column>
        </Row>
      )}
      <Divider />
      <SwitchField
        label="Allow re-entry"
        hint="Someone who has been through it can start it again. A new event registration always can."
        disabled={disabled}
        value={allowsReentry}
        onChange={(isOn) => change({ allowsReentry: isOn })}
      />
    </Card>
  );
}
