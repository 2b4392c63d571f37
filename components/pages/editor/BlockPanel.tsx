import { StyleSheet, View } from 'react-native';

import { Button, Card, Column, IconTile, Row, ScrollBody, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { BLOCK_LABELS } from '@/domain/pages/blocks';
import { problemsOfBlock } from '@/domain/pages/problems';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';
import { useSession } from '@/hooks/core/useSession';
import { makeStyles } from '@/hooks/core/useTheme';

import { ToolRow } from '../ToolRow';
import { blockActions, type BlockPlace } from './blockActions';
import { BlockFields } from './BlockFields';
import { BLOCK_ICONS } from './blockKinds';

interface Props extends BlockPlace {
  pageId: string;
  hasForm: boolean;
  hasTriedPublishing: boolean;
}

/** One block's fields, over the list of blocks. */
export function BlockPanel({ pageId, hasForm, hasTriedPublishing, ...place }: Props) {
  const { block, index, count, tools } = place;
  const styles = useStyles();
  const { country } = useSession().workspace;
  const close = () => tools.open(null);
  useHardwareBack(close);

  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <Row gap="md" style={styles.header}>
        <IconTile name={BLOCK_ICONS[block.type]} />
        <Column gap="none" fill>
          <Text variant="strong" role="heading">
            {BLOCK_LABELS[block.type]}
          </Text>
          <Text variant="small" color="muted">
            Block {index + 1} of {count}
          </Text>
        </Column>
        <Button kind="secondary" label="Done" onPress={close} compact />
      </Row>
      <ScrollBody>
        <BlockFields
          block={block}
          pageId={pageId}
          binding={{
            problems: problemsOfBlock(block, { country, hasForm }),
            isStrict: hasTriedPublishing,
            patch: (patch, typedField) => tools.patch(block.id, patch, typedField),
          }}
        />
        <Card style={styles.tools}>
          <ToolRow tools={blockActions(place)} />
        </Card>
      </ScrollBody>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  panel: { backgroundColor: palette.page },
  header: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  tools: { marginTop: space.sm, paddingHorizontal: space.xs },
}));
