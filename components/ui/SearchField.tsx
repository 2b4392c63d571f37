import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './TextField';

interface Props {
  /** Also the placeholder, as in "Search contacts". */
  label: string;
  value: string;
  onChange: (search: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  return (
    <View style={styles.field}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        kind="code"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Icon name="search-outline" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: size.touch - 2, paddingRight: size.touch },
  magnifier: { position: 'absolute', left: space.md + 2, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
