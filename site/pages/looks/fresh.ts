import { hsla, parseToHsla, toHex } from 'color2k';

import { buttonColorsOf, readableOn } from '../../colors';
import { WIDE } from './base';
import type { LookStyle } from './look';

const INK = '#14171a';

/** Light and friendly: a tinted stage, centred words, round cards and pill buttons. */
export const fresh: LookStyle = {
  colorsFor(brand) {
    const [hue, saturation] = parseToHsla(brand);
    const tint = (lightness: number) => toHex(hsla(hue, saturation, lightness, 1));
    const stage = tint(0.95);
    return {
      page: '#ffffff',
      card: '#ffffff',
      ink: INK,
      soft: '#454b54',
      link: readableOn(stage, brand),
      error: '#b91c1c',
      stage,
      onStage: INK,
      softOnStage: '#454b54',
      ...buttonColorsOf(brand, INK),
      line: '#e5e7ea',
      outline: '#858b94',
      ornament: tint(0.9),
    };
  },
  css: `
html{--round:24px}
.flow{--width:720px}
h1,h2{font-weight:800;letter-spacing:-.028em}
.stage{border-radius:0 0 clamp(28px,5vw,64px) clamp(28px,5vw,64px);background:radial-gradient(circle at 0 100%,var(--ornament) 12vw,#0000 calc(12vw + 1px)),radial-gradient(circle at 100% 100%,#0000 11vw,var(--ornament) calc(11vw + 1px) 18vw,#0000 calc(18vw + 1px)),var(--stage)}
.alone .stage{border-radius:0}
.words :is(h1,h2){font-size:clamp(38px,5.4vw,58px);line-height:1.05}
.solo .bare{max-width:820px;margin-inline:auto;text-align:center}
.solo .bare .lead{margin-inline:auto;text-wrap:balance}
.solo .bare .facts{justify-content:center}
.eyebrow{display:inline-block;padding:8px 16px;border-radius:20px;background:var(--card);color:var(--link)}
.cta{border-radius:32px;box-shadow:0 10px 24px -12px var(--link)}
.benefits h2,.faq h2{text-align:center}
.benefits li{padding:28px;border:1px solid var(--line);border-radius:var(--round);background:radial-gradient(circle at 48px 46px,var(--stage) 22px,#0000 23px)}
.benefits li::before{content:"";display:block;width:10px;height:19px;margin:6px 0 28px 14px;border:solid var(--link);border-width:0 3px 3px 0;transform:rotate(45deg)}
.testimonial figure{padding:clamp(32px,7vw,80px) clamp(24px,10vw,140px);border-radius:32px;background:var(--button);color:var(--onButton);text-align:center}
blockquote{font-weight:600;letter-spacing:-.015em;text-wrap:balance}
.testimonial figcaption{margin-top:20px;color:inherit}
.panel{padding:clamp(22px,5vw,40px);border:1px solid var(--line);border-radius:28px;background:var(--card);box-shadow:0 28px 64px -32px #14171a47}
${WIDE}{.solo .bare :is(h1,h2){font-size:72px}}`,
};
