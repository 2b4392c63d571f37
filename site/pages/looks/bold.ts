import { groundOf, inkOn, isNeutral, readableOn } from '../../colors';
import { WIDE } from './base';
import type { LookStyle } from './look';

const CARD = '#1d1e22';
// More than text needs, so that a dark brand colour still glows on the dark page.
const GLOW_CONTRAST = 7;
const NARROW_FONTS =
  "'Avenir Next Condensed','Roboto Condensed',sans-serif-condensed,'Arial Narrow',sans-serif";

/** Loud as a poster: a slab of the brand's colour, tall capitals and a near-black page. */
export const bold: LookStyle = {
  colorsFor(brand) {
    const stage = groundOf(brand);
    // A grey button would look disabled.
    const glow = isNeutral(brand) ? '#ffffff' : readableOn(CARD, brand, GLOW_CONTRAST);
    return {
      page: '#101113',
      card: CARD,
      ink: '#ffffff',
      soft: '#bfc2c9',
      link: glow,
      error: '#fca5a5',
      stage,
      onStage: inkOn(stage),
      softOnStage: inkOn(stage),
      button: glow,
      onButton: inkOn(glow),
      line: '#33353b',
      outline: '#7d818a',
      ornament: glow,
    };
  },
  css: `
html{--round:0px}
form{color-scheme:dark}
header,h1,h2,.cta,.benefits strong,.benefits li::before,blockquote{font-family:${NARROW_FONTS};font-weight:700;text-transform:uppercase}
header{margin-bottom:-1px;font-size:22px;letter-spacing:.03em}
h1,h2{font-size:clamp(36px,5.6vw,60px);line-height:1}
.stage{padding-bottom:calc(var(--gap) + 20px);background:linear-gradient(135deg,var(--page) 25%,#0000 0 50%,var(--page) 0 75%,#0000 0) 0 100%/28px 28px repeat-x,var(--stage)}
.words :is(h1,h2){font-size:clamp(46px,8vw,88px);line-height:.95;letter-spacing:-.015em}
.eyebrow{display:inline-block;padding:6px 12px;border:2px solid;font-size:14px;letter-spacing:.08em;text-transform:uppercase}
.cta{font-size:21px;letter-spacing:.04em}
.words .cta{border:0;background:var(--onStage);color:var(--stage)}
.benefits ul{gap:36px}
.benefits li{padding-top:16px;border-top:4px solid var(--ornament)}
.benefits li::before{content:counter(step,decimal-leading-zero);display:block;margin-bottom:12px;color:var(--link);font-size:56px;line-height:1}
.benefits strong{font-size:26px}
.testimonial{padding-block:var(--gap);background:var(--card)}
blockquote{max-width:22em;color:var(--link);font-size:clamp(30px,4.8vw,54px);line-height:1.08}
.testimonial figcaption{margin-top:20px}
.paired .panel{padding:clamp(22px,5vw,40px);background:var(--page);box-shadow:8px 8px 0 var(--onStage)}
.paired .panel h2{font-size:36px}
${WIDE}{
.solo .bare :is(h1,h2){max-width:8.5em;font-size:124px}
.faq,main>.form{--width:1080px}
.faq,main>.form .panel{display:grid;grid-template-columns:1fr 1.4fr;gap:72px;align-items:start}
.answers,main>.form form{grid-column:2}}`,
};
