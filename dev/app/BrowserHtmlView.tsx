import type { HtmlViewProps } from '@/services/device/htmlView';

export function BrowserHtmlView({ html }: HtmlViewProps) {
  return <iframe title="Preview" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
