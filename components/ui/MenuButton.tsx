import { useState } from 'react';

import { IconButton } from './Button';
import { Column } from './Layout';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { Sheet } from './Sheet';

interface Props {
  /** Names the button and heads the sheet, as in "Page actions". */
  label: string;
  /** Anything falsy is left out, so an entry can be conditional. */
  actions: (OptionRowProps | false | null | undefined)[];
}

/** Three dots that open a sheet of actions. */
export function MenuButton({ label, actions }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const shown = actions.flatMap((action) => action || []);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Column gap="none">
            {shown.map((action) => (
              <OptionRow
                key={action.label}
                {...action}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
