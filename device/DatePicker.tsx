import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { usePalette } from '@/hooks/core/useTheme';
import type { DatePickerProps } from '@/services/device';

/** Android's picker is a dialog of its own, which its library opens best by a call. */
function AndroidDatePicker({ mode, value, zone, onPick, onCancel }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      timeZoneName: zone,
      onValueChange: (_event, date) => onPick(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    open();
  }, [mode]);
  return null;
}

function IosDatePicker({ title, mode, value, zone, onPick, onCancel }: DatePickerProps) {
  const palette = usePalette();
  const [date, setDate] = useState(() => new Date(value));
  const done = <Button label="Done" onPress={() => onPick(date.getTime())} />;
  return (
    <Sheet title={title} onClose={onCancel} footer={done}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        timeZoneName={zone}
        accentColor={palette.primary}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
