import { View } from 'react-native';

import { Field, Input, Row, Touchable, type FieldFrameProps } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { BRAND_COLORS, parseColor } from '@/domain/pages/brand';
import { makeStyles } from '@/hooks/core/useTheme';

interface Props extends FieldFrameProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange, ...field }: Props) {
  const styles = useStyles();
  const chosen = parseColor(value);
  return (
    <Field {...field}>
      <Row gap="xs" wrap>
        {Object.entries(BRAND_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            aria-label={name}
            aria-selected={color === chosen}
            onPress={() => onChange(color)}
            style={[styles.ring, color === chosen && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </Row>
      <Input
        label="Color code"
        kind="code"
        value={value}
        hasError={Boolean(field.error)}
        onChange={onChange}
      />
    </Field>
  );
}

const useStyles = makeStyles((palette) => ({
  ring: {
    width: size.input + space.xs,
    height: size.input + space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.page,
  },
  chosen: { borderColor: palette.text },
  swatch: { flex: 1, borderRadius: radius.round, borderWidth: 1, borderColor: palette.border },
}));
