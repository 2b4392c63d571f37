import { EnrollContactsScreen } from '@/app/sequences/EnrollContactsScreen';
import { EnrollmentScreen } from '@/app/sequences/EnrollmentScreen';
import { SequenceDetailScreen } from '@/app/sequences/SequenceDetailScreen';
import { SequenceEditorScreen } from '@/app/sequences/SequenceEditorScreen';
import { SequenceListScreen } from '@/app/sequences/SequenceListScreen';
import { StepPreviewScreen } from '@/app/sequences/StepPreviewScreen';

import type { NavigationArea } from '../area';

export const sequencesNavigation = {
  lists: { sequences: SequenceListScreen },
  screens: {
    SequenceDetail: { component: SequenceDetailScreen },
    SequenceEditor: { component: SequenceEditorScreen, isWide: true },
    StepPreview: { component: StepPreviewScreen },
    EnrollContacts: { component: EnrollContactsScreen },
    Enrollment: { component: EnrollmentScreen },
  },
} satisfies NavigationArea;
