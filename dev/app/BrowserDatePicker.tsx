import { useState } from 'react';

import { Button, Sheet } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { dayOf, formatIn, instantAt } from '@/domain/core/time';
import type { DatePickerProps } from '@/services/device';

export function BrowserDatePicker({ title, mode, value, zone, onPick, onCancel }: DatePickerProps) {
  const [parts, setParts] = useState({
    date: dayOf(value, zone),
    time: formatIn(value, zone, 'HH:mm'),
  });
  const picked = instantAt(parts.date, zone, parts.time);
  const done = (
    <Button label="Done" disabled={Number.isNaN(picked)} onPress={() => onPick(picked)} />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={done}>
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        defaultValue={parts[mode]}
        onChange={({ target }) => setParts({ ...parts, [mode]: target.value })}
        style={{ font: '18px system-ui', padding: space.md, borderRadius: radius.control }}
      />
    </Sheet>
  );
}
