import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radius, space } from '@/constants/theme';
import { ConfirmContext, type Question } from '@/hooks/core/useConfirm';
import { makeStyles } from '@/hooks/core/useTheme';

import { Button } from './Button';
import { Row } from './Layout';
import { Overlay, OverlayHost } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH = 420;

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

/** Draws the dialogs that `useConfirm` asks for, above any sheet that is open. */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback(
    (asked: Question) => new Promise<boolean>((resolve) => setQuestion({ ...asked, resolve })),
    [],
  );
  // On iOS, Paper paints a dialog on an outer layer that takes a width but ignores any maximum.
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * space.xl, MAX_WIDTH);
  const maxHeight = window.height * 0.7;

  function answer(agreed: boolean) {
    setQuestion(null);
    question?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {question && (
          <Overlay>
            <Dialog visible onDismiss={() => answer(false)} style={[styles.dialog, { width }]}>
              <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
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
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

const useStyles = makeStyles((palette) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.xl },
  actions: { marginTop: space.md },
}));
