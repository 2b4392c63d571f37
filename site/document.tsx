/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

export const SANS_FONTS =
  "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** A whole HTML document, with what its content security policy must allow. */
export interface RenderedPage {
  html: string;
  /** The page's one style sheet. `style` attributes are not allowed. */
  css: string;
  frameOrigins?: string[];
  /** Whether posting one of its forms can lead on to another site. */
  mayRedirect?: boolean;
}

interface DocumentParts {
  title: string;
  /** Goes into the page unescaped, so it must hold nobody's text. */
  css: string;
  head?: ComponentChildren;
  body: ComponentChildren;
}

export function renderDocument({ title, css, head, body }: DocumentParts): RenderedPage {
  const markup = renderToString(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
        {/* Saves the browser its request for a favicon. */}
        <link rel="icon" href="data:," />
        {head}
        <style dangerouslySetInnerHTML={{ __html: css }} />
      </head>
      <body>{body}</body>
    </html>,
  );
  return { html: `<!doctype html>${markup}`, css };
}
