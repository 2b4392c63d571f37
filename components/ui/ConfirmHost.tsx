import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, space } from '@/constants/theme';
import { ConfirmContext, type Question } from '@/hooks/core/useConfirm';
import { makeStyles } from '@/hooks/core/useTheme';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

/** Draws the dialogs that `useConfirm` asks for, above any sheet that is open. */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback((asked: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setQuestion({ ...asked, resolve }));
  }, []);

  function answer(agreed: boolean) {
    setQuestion(null);
    question?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      <Portal.Host>{children}</Portal.Host>
      {question && (
        <Portal>
          <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
              <Text variant="heading" role="heading">
                {question.title}
              </Text>
              {question.message ? <Text color="softText">{question.message}</Text> : null}
              <Row wrap style={styles.actions}>
                <Button
                  kind="secondary"
                  label={question.cancelLabel ?? 'Cancel'}
                  onPress={() => answer(false)}
                  fill
                />
                <Button
                  kind={question.isDestructive ? 'danger' : 'primary'}
                  label={question.confirmLabel}
                  onPress={() => answer(true)}
                  fill
                />
              </Row>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

const useStyles = makeStyles((palette) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.xl },
  actions: { marginTop: space.md },
}));
