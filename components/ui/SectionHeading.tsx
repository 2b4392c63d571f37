import { View } from 'react-native';

import { space } from '@/constants/theme';
import { formatCount } from '@/domain/core/text';
import { makeStyles } from '@/hooks/core/useTheme';

import { IconButton } from './Button';
import { Row } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  add?: { label: string; onPress: () => unknown } | false;
}

export function SectionHeading({ title, count, add }: Props) {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <View style={styles.bar} />
      <Row fill>
        <Text variant="capitals" role="heading">
          {title}
        </Text>
        {count !== undefined && <Pill label={formatCount(count)} tone="brand" plain />}
      </Row>
      {add && <IconButton icon="add" color="primary" {...add} />}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  heading: { minHeight: space.xxl },
  bar: { width: 3, height: 16, borderRadius: 2, backgroundColor: palette.primary },
}));
