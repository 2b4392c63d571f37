import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { Banner, Button, Field, Row, type FieldFrameProps } from '@/components/ui';
import { radius } from '@/constants/theme';
import type { PhotoFit } from '@/domain/pages/photos';
import type { Picture } from '@/domain/pages/types';
import { makeStyles } from '@/hooks/core/useTheme';
import { useImageUrl, usePhotoUpload } from '@/hooks/useImages';

interface Props extends FieldFrameProps, PhotoFit {
  value: Pick<Picture, 'id'> | null;
  onChange: (picture: Picture | null) => void;
}

export function ImageField({ value, onChange, maxEdge, shapes, format, ...field }: Props) {
  const styles = useStyles();
  const url = useImageUrl(value?.id, format);
  const { choose, isRefused } = usePhotoUpload({ maxEdge, shapes, format }, onChange);
  return (
    <Field {...field}>
      {value && <Image source={url} alt={field.label} contentFit="contain" style={styles.image} />}
      <Row wrap>
        <Button
          kind="secondary"
          icon="image-outline"
          label={value ? 'Replace photo' : 'Choose a photo'}
          busy={choose.isRunning}
          onPress={choose.run}
          compact
        />
        {value && (
          <Button kind="plain" label="Remove photo" onPress={() => onChange(null)} compact />
        )}
      </Row>
      {isRefused && (
        <Banner
          tone="amber"
          text="Allow photo access to add an image. Tendril uploads only the photos that you pick."
          action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles((palette) => ({
  image: { height: 160, borderRadius: radius.control, backgroundColor: palette.track },
}));
