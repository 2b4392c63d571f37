import { Icon, Row, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';

interface Props {
  reason: string | null;
  isRetrying?: boolean;
  onRetry: () => unknown;
  onDiscard?: () => unknown;
}

export function FailureNote({ reason, isRetrying, onRetry, onDiscard }: Props) {
  return (
    <>
      {reason !== null && (
        <Text variant="small" color="muted">
          {reason}
        </Text>
      )}
      <Row gap="lg" style={{ marginBottom: -space.sm }}>
        <Touchable aria-label="Failed — retry" disabled={isRetrying} onPress={onRetry}>
          <Row gap="xs">
            <Icon name="refresh" size={16} color="danger" />
            <Text variant="label" color="danger">
              Failed — retry
            </Text>
          </Row>
        </Touchable>
        {onDiscard && (
          <Touchable onPress={onDiscard}>
            <Text variant="label" color="muted">
              Discard
            </Text>
          </Touchable>
        )}
      </Row>
    </>
  );
}
