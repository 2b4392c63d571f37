import { Avatar, Column, HeroCard, Row, Text } from '@/components/ui';
import { ROLE_LABELS } from '@/domain/workspaces/types';
import { useSession } from '@/hooks/core/useSession';

export function ProfileCard() {
  const { member, workspace } = useSession();
  return (
    <HeroCard>
      <Row gap="md" accessible>
        <Avatar name={member.displayName} size={56} />
        <Column gap="none" fill>
          <Text variant="heading" color="onHero" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="small" color="onHeroSoft" numberOfLines={1}>
            {member.email}
          </Text>
          <Text variant="small" color="onHeroSoft" numberOfLines={2}>
            {ROLE_LABELS[member.role]} · {workspace.name}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
