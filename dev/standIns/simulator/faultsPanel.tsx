/** @jsxImportSource preact */
import { number, object, string } from 'yup';

import {
  FAULT_LABELS,
  PROVIDER_LABELS,
  type Fault,
  type Faults,
  type ProviderName,
} from '../core/faults';
import type { Panel } from '../core/standIn';
import { ActionForm, Choice } from './parts';

const PROVIDERS = Object.keys(PROVIDER_LABELS) as ProviderName[];
const FAULTS = Object.keys(FAULT_LABELS) as Fault[];

export const faultSchema = object({
  provider: string().required().oneOf(PROVIDERS),
  fault: string().required().oneOf(FAULTS),
  times: number().integer().min(1),
});

export function faultsPanel(faults: Faults): Panel {
  return {
    title: 'Faults',
    render: () => (
      <ActionForm action="set" title="Make a provider misbehave" button="Apply">
        {PROVIDERS.map((provider) => (
          <Choice
            name={provider}
            label={PROVIDER_LABELS[provider]}
            options={FAULT_LABELS}
            value={faults.current(provider)}
          />
        ))}
      </ActionForm>
    ),
    actions: {
      set(fields) {
        for (const provider of PROVIDERS) {
          const { fault } = faultSchema.validateSync({ provider, fault: fields[provider] });
          faults.set(provider, fault);
        }
        return 'Applied';
      },
    },
  };
}
