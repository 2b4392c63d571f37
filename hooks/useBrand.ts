import { useMemo } from 'react';

import { brandSchema, parseColor } from '@/domain/pages/brand';
import { showDone } from '@/services/toast';

import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';

/** The form, and the brand as typed so far, for trying on a page. */
export function useBrandForm() {
  const { brand: saved, privacyUrl } = useSession().workspace;
  const call = useServer();
  const { back } = useNavigator();
  const form = useSchemaForm(
    brandSchema,
    { ...saved, privacyUrl },
    async (values) => {
      await call('updateBrand', values);
      showDone('Brand saved');
      back();
    },
    { followsInitial: true },
  );
  const { logoImageId } = form.values;
  const color = parseColor(form.values.color) ?? saved.color;
  const brand = useMemo(() => ({ color, logoImageId }), [color, logoImageId]);
  return { form, brand };
}
