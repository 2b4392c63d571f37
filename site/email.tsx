/** @jsxImportSource preact */
import { renderToString } from 'preact-render-to-string';

import { splitAtLinks } from '@/domain/core/link';

import type { Business } from './business';
import { inkOn, readableOn } from './colors';
import { SANS_FONTS } from './document';

interface Email {
  business: Business;
  subject: string;
  /** Plain text. A paragraph of the form "Book a time: https://…" is drawn as a button. */
  body: string;
  /** Null for mail to the team. */
  unsubscribeUrl: string | null;
}

const BUTTON_PARAGRAPH = /^([^\n:]{1,48}):\s(https?:\/\/\S+?)[.!]?$/;

// Mail apps drop style sheets, so every style is inline.
const styles = {
  body: `margin:0;padding:24px 12px;background:#f5f5f3;font-family:${SANS_FONTS}`,
  column: 'max-width:560px;margin:0 auto;table-layout:fixed',
  card: 'padding:32px 28px 16px;background:#ffffff;border-radius:12px;color:#17191c;font-size:16px;line-height:1.6;word-wrap:break-word',
  brand: 'margin:0 0 24px;font-size:18px;font-weight:700;line-height:1.3',
  logo: 'display:block;height:40px;max-width:100%;margin-bottom:12px;object-fit:contain;border-radius:6px',
  paragraph: 'margin:0 0 16px',
  button:
    'display:inline-block;margin:4px 0;padding:12px 24px;border-radius:8px;font-weight:600;text-decoration:none',
  footer:
    'padding:20px 28px;color:#5b6068;font-size:13px;line-height:1.6;text-align:center;word-wrap:break-word',
  footerLink: 'color:#5b6068',
};

function Paragraph({ text, color }: { text: string; color: string }) {
  const [, label, href] = BUTTON_PARAGRAPH.exec(text) ?? [];
  if (href) {
    return (
      <p style={styles.paragraph}>
        <a href={href} style={`${styles.button};background:${color};color:${inkOn(color)}`}>
          {label}
        </a>
      </p>
    );
  }
  const linkStyle = `color:${readableOn('#ffffff', color)}`;
  return (
    <p style={styles.paragraph}>
      {text.split('\n').map((line, index) => (
        <>
          {index > 0 && <br />}
          {splitAtLinks(line).map((part) =>
            part.isLink ? (
              <a key={part.text} href={part.text} style={linkStyle}>
                {part.text}
              </a>
            ) : (
              part.text
            ),
          )}
        </>
      ))}
    </p>
  );
}

function signatureLines({ name, postalAddress }: Business): string[] {
  return [name, postalAddress.split(/,?\s*\n\s*/).join(', ')].filter(Boolean);
}

function BrandedEmail({ business, subject, body, unsubscribeUrl }: Email) {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <table role="presentation" style={`width:100%;${styles.column}`}>
          <tr>
            <td style={`${styles.card};border-top:5px solid ${business.color}`}>
              <p style={styles.brand}>
                {business.logoUrl && (
                  <img src={business.logoUrl} alt="" height={40} style={styles.logo} />
                )}
                {business.name}
              </p>
              {body.split(/\n\s*\n/).map((text) => (
                <Paragraph key={text} text={text.trim()} color={business.color} />
              ))}
            </td>
          </tr>
          <tr>
            <td style={styles.footer}>
              {signatureLines(business).map((line) => (
                <div key={line}>{line}</div>
              ))}
              {unsubscribeUrl && (
                <a href={unsubscribeUrl} style={styles.footerLink}>
                  Unsubscribe
                </a>
              )}
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
}

/** An email in the business's brand, and its plain-text twin. */
export function renderEmail(email: Email): { html: string; text: string } {
  const { business, body, unsubscribeUrl } = email;
  const footer = [...signatureLines(business), unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`];
  return {
    html: `<!doctype html>${renderToString(<BrandedEmail {...email} />)}`,
    text: `${body}\n\n-- \n${footer.filter(Boolean).join('\n')}`,
  };
}
