import type { OwnTemplate } from '@/domain/templates/types';

import type { Demo } from './core/demo';

const TEMPLATES: Omit<OwnTemplate, 'ownerId' | 'updatedAt'>[] = [
  {
    id: 'before-the-visit',
    kind: 'email',
    name: 'Before the garden visit',
    subject: 'Getting ready for our visit',
    body: [
      'Hi {{first_name|there}},',
      "There's no need to tidy up: we learn most from a garden as it really is. If you have a survey or pictures of gardens you love, keep them handy.",
      '{{sender}}',
    ].join('\n\n'),
  },
  {
    id: 'watering',
    kind: 'sms',
    name: 'Watering new plants',
    subject: '',
    body: 'Hi {{first_name|there}}, a hot week is coming. Give the new beds a deep soak every other morning.',
  },
];

export async function seedTemplates(demo: Demo) {
  for (const template of TEMPLATES) {
    await demo.put('templates', {
      ...template,
      ownerId: demo.owner.uid,
      updatedAt: demo.clock.now(),
    });
  }
}
