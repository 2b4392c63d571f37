import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirm } from '@/hooks/core/useConfirm';
import type { FormControls } from '@/hooks/core/useSchemaForm';

import { Button } from './Button';
import type { HeaderProps } from './Header';
import { Screen, ScrollBody } from './Screen';

interface Props extends HeaderProps {
  /** Its submit should leave the screen, with `back` or `replace`, once it has saved. */
  form: FormControls;
  saveLabel: string;
  saveDisabled?: boolean;
  children: ReactNode;
}

/** A screen of fields with a save button above the keyboard. Leaving it edited asks first. */
export function FormScreen({ form, saveLabel, saveDisabled, children, ...header }: Props) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(form.isDirty, async ({ data }) => {
    const mayLeave =
      form.isSaving() ||
      (await confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  const save = (
    <Button
      label={saveLabel}
      busy={form.isSubmitting}
      disabled={saveDisabled}
      onPress={form.submit}
    />
  );
  return (
    <Screen {...header} footer={save}>
      <ScrollBody submitCount={form.submitCount}>{children}</ScrollBody>
    </Screen>
  );
}
