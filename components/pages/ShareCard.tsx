import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { QrCode } from '@/components/images/QrCode';
import { Button, Card, Column, Divider, Icon, Row, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/core/useAction';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import { usePageUrl } from '@/hooks/usePages';
import { copyText } from '@/services/clipboard';
import { openPublishedPage, sharePageLink } from '@/services/pageLinks';
import { qrSvgOf } from '@/site/qr';

import { ToolRow } from './ToolRow';

const QR_WIDTH = 260;

interface Props {
  title: string;
  slug: string;
}

function QrSheet({ title, slug, url, onClose }: Props & { url: string; onClose: () => void }) {
  const { device } = useEnvironment();
  // Scans then show as a source of their own in the results.
  const link = `${url}?utm_source=qr`;
  const save = useAction(() =>
    device.shareFile({ name: `${slug}-qr.svg`, mimeType: 'image/svg+xml', content: qrSvgOf(link) }),
  );
  return (
    <Sheet
      title="QR code"
      onClose={onClose}
      footer={<Button icon="download-outline" label="Save for print" onPress={save.run} />}
    >
      <Column style={styles.code}>
        <QrCode text={link} label={`QR code for ${title}`} width={QR_WIDTH} />
        <Text color="softText" centered>
          Point a phone's camera here to open {title}.
        </Text>
      </Column>
    </Sheet>
  );
}

/** A published page's link, and the ways to pass it on. */
export function ShareCard({ title, slug }: Props) {
  const url = usePageUrl(slug);
  const [showsCode, setShowsCode] = useState(false);
  if (!url) return null;
  return (
    <Card>
      <Row>
        <Icon name="link-outline" color="muted" />
        <Text variant="small" color="softText" selectable fill>
          {url}
        </Text>
      </Row>
      <Divider />
      <ToolRow
        tools={[
          { label: 'Copy link', icon: 'copy-outline', onPress: () => copyText('Link', url) },
          { label: 'Share', icon: 'share-outline', onPress: () => sharePageLink(title, url) },
          { label: 'QR code', icon: 'qr-code-outline', onPress: () => setShowsCode(true) },
          { label: 'Open', icon: 'open-outline', onPress: () => openPublishedPage(url) },
        ]}
      />
      {showsCode && (
        <QrSheet title={title} slug={slug} url={url} onClose={() => setShowsCode(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
