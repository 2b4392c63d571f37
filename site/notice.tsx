/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';

import { DEFAULT_BRAND } from '@/domain/workspaces/types';

import type { Business } from './business';
import { inkOn, readableOn } from './colors';
import { renderDocument, SANS_FONTS, type RenderedPage } from './document';

interface Notice {
  /** Left out when the address belongs to no business. */
  business?: Business;
  title: string;
  text?: string;
  /** Goes under the text. Give a link or button the class `button`, or `button quiet`. */
  children?: ComponentChildren;
  extraCss?: string;
}

function noticeCss(color: string): string {
  return `:root{--accent:${color};--on-accent:${inkOn(color)};--link:${readableOn('#ffffff', color)}}
*{box-sizing:border-box;margin:0}
body{min-height:100vh;display:grid;place-items:center;padding:20px;background:#f5f5f3;color:#17191c;font:17px/1.55 ${SANS_FONTS};overflow-wrap:anywhere}
main{width:100%;max-width:520px;padding:clamp(24px,7vw,48px);background:#fff;border:1px solid #e4e4e0;border-top:5px solid var(--accent);border-radius:16px}
main>*+*{margin-top:16px}
.brand{display:flex;flex-wrap:wrap;align-items:center;gap:12px;margin-bottom:28px;font-weight:700;color:#17191c}
.brand img{height:40px;max-width:140px;object-fit:contain;border-radius:8px}
h1{font-size:clamp(26px,6vw,32px);line-height:1.15;letter-spacing:-.02em}
p{color:#4a4f57}
a{color:var(--link)}
.button{display:block;width:100%;margin-top:24px;padding:13px 20px;border:1px solid transparent;border-radius:10px;background:var(--accent);color:var(--on-accent);font:inherit;font-weight:650;text-align:center;text-decoration:none;cursor:pointer}
.quiet{border-color:#8a8f98;background:#fff;color:#17191c}
:focus-visible{outline:3px solid var(--link);outline-offset:2px}`;
}

/** A short page that says one thing, such as "Page not found" or a guest's ticket. */
export function renderNotice({ business, title, text, children, extraCss }: Notice): RenderedPage {
  return renderDocument({
    title: business ? `${title} · ${business.name}` : title,
    css: noticeCss(business?.color ?? DEFAULT_BRAND.color) + (extraCss ?? ''),
    head: <meta name="robots" content="noindex" />,
    body: (
      <main>
        {business && (
          <p className="brand">
            {business.logoUrl && <img src={business.logoUrl} alt="" />}
            {business.name}
          </p>
        )}
        <h1>{title}</h1>
        {text && <p>{text}</p>}
        {children}
      </main>
    ),
  });
}
