import { useState } from 'react';

import { PagePreview } from '@/components/pages/PagePreview';
import { STEP_TILES } from '@/components/sequences/looks';
import { MessagePreview } from '@/components/templates/MessagePreview';
import {
  Button,
  IconTile,
  optionsOf,
  Row,
  Screen,
  ScrollBody,
  Segments,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { STEP_CHANNEL_LABELS, timeLabel } from '@/domain/sequences/wording';
import { FUNNELS, type Funnel } from '@/domain/templates/funnels';
import { useCopyFunnel } from '@/hooks/useFunnels';

const HALVES = { page: 'Page', sequence: 'Sequence' };

function FunnelDetail({ funnel }: { funnel: Funnel }) {
  const [half, setHalf] = useState<keyof typeof HALVES>('page');
  const copy = useCopyFunnel(funnel);
  const { steps } = funnel.sequence;
  return (
    <Screen
      title={funnel.name}
      subtitle="Funnel template"
      toolbar={<Segments options={optionsOf(HALVES)} value={half} onChange={setHalf} />}
      footer={<Button label="Use" busy={copy.isRunning} onPress={copy.run} />}
    >
      {half === 'page' ? (
        <PagePreview content={funnel.page} event={null} />
      ) : (
        <ScrollBody>
          {steps.map(({ id, channel, subject, body }) => (
            <MessagePreview
              key={id}
              subject={subject}
              body={body}
              heading={
                <Row gap="md">
                  <IconTile {...STEP_TILES[channel]} />
                  <Text variant="capitals">
                    {timeLabel(steps, id)} · {STEP_CHANNEL_LABELS[channel]}
                  </Text>
                </Row>
              }
            />
          ))}
        </ScrollBody>
      )}
    </Screen>
  );
}

export function FunnelDetailScreen({ route }: ScreenProps<'FunnelDetail'>) {
  const funnel = FUNNELS.find(({ id }) => id === route.params.funnelId);
  return funnel && <FunnelDetail funnel={funnel} />;
}
