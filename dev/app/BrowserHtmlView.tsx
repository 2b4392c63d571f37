import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { htmlShellOf } from '@/device/htmlShell';
import type { HtmlViewProps } from '@/services/device/htmlView';

const BRIDGE = `<script>ReactNativeWebView = { postMessage: (id) => parent.postMessage(id, '*') }</script>`;

/** Runs the web view's own shell in a frame, scaled as a phone would scale its viewport. */
export function BrowserHtmlView({ html, pageWidth, revealedId, onTapSection }: HtmlViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [loads, setLoads] = useState(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = size.width / pageWidth || 1;

  useEffect(() => {
    if (loads > 0) frame.current?.contentWindow?.postMessage({ html, revealedId }, '*');
  }, [html, revealedId, loads]);

  useEffect(() => {
    const hear = ({ source, data }: MessageEvent) => {
      if (source === frame.current?.contentWindow) onTapSection?.(data);
    };
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onTapSection]);

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <iframe
        ref={frame}
        title="Page"
        sandbox="allow-scripts"
        srcDoc={htmlShellOf(pageWidth) + BRIDGE}
        onLoad={() => setLoads((count) => count + 1)}
        style={{
          position: 'absolute',
          width: pageWidth,
          height: size.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}
