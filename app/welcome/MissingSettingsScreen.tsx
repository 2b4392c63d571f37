import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { usePalette } from '@/hooks/core/useTheme';

/** The whole app of a build that was made without its Firebase and Google settings. */
export function createMissingSettingsScreen(names: string[]) {
  return function MissingSettingsScreen() {
    return (
      <View style={{ flex: 1, backgroundColor: usePalette().page }}>
        <EmptyState
          icon="construct-outline"
          title="This build is missing settings"
          text={`Set these in .env and build again:\n\n${names.join('\n')}`}
        />
      </View>
    );
  };
}
