import { useEffect, useMemo, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@/services/device/htmlView';

import { htmlShellOf } from './htmlShell';

export function HtmlView({ html, pageWidth, revealedId, onTapSection }: HtmlViewProps) {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html: htmlShellOf(pageWidth) }), [pageWidth]);
  const [loads, setLoads] = useState(0);
  const [crashes, setCrashes] = useState(0);
  // The system may end a web view's process to free memory, which leaves it blank.
  const restart = () => setCrashes((count) => count + 1);

  useEffect(() => {
    if (loads === 0) return;
    const message = JSON.stringify({ html, revealedId });
    webView.current?.injectJavaScript(`postMessage(${message}, '*'); true;`);
  }, [html, revealedId, loads]);

  return (
    <WebView
      key={`${pageWidth} ${crashes}`}
      ref={webView}
      source={source}
      originWhitelist={['*']}
      onLoadEnd={() => setLoads((count) => count + 1)}
      onMessage={({ nativeEvent }) => onTapSection?.(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
