import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';

import type { Caller } from '../core/server';
import { workspaceDoc } from '../core/tenants';
import { readImage } from './images';

export async function updateBrand(
  caller: Caller,
  { privacyUrl, ...brand }: InputOf<'updateBrand'>,
) {
  if (brand.logoImageId && !(await readImage(caller, brand.logoImageId))?.png) {
    throw new Refusal('not-found', 'Choose the logo again', { field: 'logoImageId' });
  }
  await workspaceDoc(caller).update({ brand, privacyUrl });
}
