import { Banner, Button, Column, HeroCard, Icon, Row, Text } from '@/components/ui';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { SECTIONS } from '@/constants/sections';
import { useSignIn } from '@/hooks/useSignIn';

const PROMISES = [
  { icon: SECTIONS.pages.icon, text: 'Publish a page that brings in leads' },
  { icon: SECTIONS.sequences.icon, text: 'Follow up by email and text, at once' },
  { icon: SECTIONS.events.icon, text: 'Fill your events and check guests in' },
  { icon: SECTIONS.inbox.icon, text: 'Answer everyone from one inbox' },
];

const PROBLEMS = {
  refused: 'Check your connection and your Google account, then try again.',
  timedOut: 'This is taking too long. Check your connection, then try again.',
};

export function SignInScreen() {
  const { start, isWaiting, problem } = useSignIn();
  return (
    <WelcomeFrame
      title={'Win customers.\nKeep them.'}
      text="Sign in to open your business, or to start one here."
    >
      <HeroCard>
        {PROMISES.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon name={icon} color="onHeroSoft" />
            <Text color="onHero">{text}</Text>
          </Row>
        ))}
      </HeroCard>
      <Column>
        {problem && <Banner tone="red" title="Can't sign in" text={PROBLEMS[problem]} />}
        <Button
          icon="logo-google"
          label={problem ? 'Retry' : 'Sign in with Google'}
          busy={isWaiting}
          onPress={start}
        />
      </Column>
    </WelcomeFrame>
  );
}
