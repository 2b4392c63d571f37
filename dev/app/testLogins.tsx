import { useEffect, useState, type ComponentType } from 'react';
import { Modal, View } from 'react-native';

import { Button, Card, OptionRow, Text, TextField } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { parseEmail } from '@/domain/core/email';
import { makeStyles } from '@/hooks/core/useTheme';
import type { GoogleAccount } from '@/services/device';

import { googleIdTokenFor, TEST_LOGINS } from '../logins';

type Answer = (idToken: string | null) => void;

let showChooser: (answer: Answer) => void;

/** Plays Google's account sheet, with the test logins. The app must be wrapped in `withChooser`. */
export const testGoogleAccount: GoogleAccount = {
  requestIdToken: () => new Promise((resolve) => showChooser(resolve)),
  forget: async () => {},
};

/** A Google account has a real name, so nina.park@example.com plays Nina Park. */
function nameFrom(email: string): string {
  const words = email.slice(0, email.indexOf('@')).split(/[._+-]+/);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

function Chooser({ onAnswer }: { onAnswer: Answer }) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const email = parseEmail(typed);
  return (
    <Modal transparent onRequestClose={() => onAnswer(null)}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <Text variant="heading">Choose a test login</Text>
          <TextField label="Any address" kind="email" value={typed} onChange={setTyped} />
          {(email ? [{ email, name: nameFrom(email), note: 'Sign in' }] : TEST_LOGINS).map(
            (login) => (
              <OptionRow
                key={login.email}
                icon="person-circle-outline"
                label={login.email}
                detail={`${login.name} · ${login.note}`}
                onPress={() => onAnswer(googleIdTokenFor(login))}
              />
            ),
          )}
          <Button kind="plain" label="Cancel" onPress={() => onAnswer(null)} />
        </Card>
      </View>
    </Modal>
  );
}

export function withChooser(App: ComponentType) {
  return function AppWithChooser() {
    const [request, setRequest] = useState<{ answer: Answer } | null>(null);
    useEffect(() => {
      showChooser = (answer) => setRequest({ answer });
    }, []);

    function finish(idToken: string | null) {
      request?.answer(idToken);
      setRequest(null);
    }

    return (
      <>
        <App />
        {request && <Chooser onAnswer={finish} />}
      </>
    );
  };
}

const useStyles = makeStyles((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    padding: space.lg,
    paddingTop: 3 * space.xxl,
    backgroundColor: palette.backdrop,
  },
  card: { width: '100%', maxWidth: 420, padding: space.xl, borderRadius: radius.sheet },
}));
