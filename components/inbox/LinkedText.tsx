import { Linking, StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { splitAtLinks } from '@/domain/core/link';
import { showError } from '@/services/toast';

export function LinkedText({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text color={color} selectable>
      {splitAtLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color={color}
            style={styles.link}
            onPress={() => void Linking.openURL(part.text).catch(showError)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
