import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/services/device/htmlView';

export function HtmlView({ html }: HtmlViewProps) {
  return <WebView source={{ html }} />;
}
