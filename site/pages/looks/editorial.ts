import { buttonColorsOf, readableOn } from '../../colors';
import { SANS_FONTS } from '../../document';
import { WIDE } from './base';
import type { LookStyle } from './look';

const PAPER = '#f8f3e9';
const INK = '#221e19';
// Just enough for the arch to show when the brand's colour is pale.
const ORNAMENT_CONTRAST = 1.4;
const SERIF_FONTS = "'Iowan Old Style','Palatino Linotype',Palatino,P052,Georgia,serif";

/** Calm and bookish: warm paper, a serif, fine rules and headings in the margin. */
export const editorial: LookStyle = {
  colorsFor: (brand) => ({
    page: PAPER,
    card: '#fffdf8',
    ink: INK,
    soft: '#574f44',
    link: readableOn(PAPER, brand),
    error: '#a61b1b',
    stage: PAPER,
    onStage: INK,
    softOnStage: '#574f44',
    ...buttonColorsOf(brand, INK),
    line: '#d9cfbc',
    outline: '#8a7f6d',
    ornament: readableOn(PAPER, brand, ORNAMENT_CONTRAST),
  }),
  css: `
html{--round:0px}
body{font:19px/1.6 ${SERIF_FONTS}}
header{justify-content:center;border-bottom:4px double var(--outline);font-size:22px;font-weight:400;text-align:center}
header img{object-position:center}
h1,h2,.benefits strong,summary{font-weight:400;letter-spacing:-.015em}
.stage{padding-block:clamp(44px,7vw,88px) 0}
.alone .stage{padding-bottom:var(--gap)}
.words :is(h1,h2){font-size:clamp(40px,5.6vw,68px);line-height:1.04;letter-spacing:-.025em}
.eyebrow,.cta,.testimonial figcaption{font:650 14px/1.5 ${SANS_FONTS};letter-spacing:.12em;text-transform:uppercase}
.eyebrow{color:var(--link)}
.benefits ul{display:block;margin-top:24px}
.benefits li{position:relative;padding:24px 0 24px 56px;border-top:1px solid var(--line)}
.benefits li:last-child{padding-bottom:0}
.benefits li::before{content:counter(step,lower-roman) ".";position:absolute;left:0;color:var(--link);font-size:26px;font-style:italic;line-height:1.2}
.benefits strong{font-size:25px}
.testimonial{--width:820px;padding-block:clamp(48px,8vw,88px);border-block:1px solid var(--line);background:var(--card);text-align:center}
blockquote{color:var(--link);font-size:clamp(26px,3.8vw,40px);font-style:italic;line-height:1.25;text-wrap:balance}
.testimonial figcaption{margin-top:24px}
summary{font-size:22px}
details:first-child{border-top:1px solid var(--line)}
.paired .panel{padding:clamp(20px,5vw,36px);border:1px solid var(--outline);background:var(--card);box-shadow:0 0 0 5px var(--page),0 0 0 6px var(--line)}
${WIDE}{
.solo .bare{grid-template-columns:1fr 300px}
.solo .bare::after{content:"";height:420px;border-radius:150px 150px 0 0;background:repeating-radial-gradient(circle at 50% 100%,#0000 0 17px,var(--ornament) 18px 29px,#0000 30px) 0 0/100% 150px no-repeat,repeating-linear-gradient(90deg,var(--ornament) 0 12px,#0000 0 30px) 0 150px/50% 100% no-repeat,repeating-linear-gradient(270deg,var(--ornament) 0 12px,#0000 0 30px) 100% 150px/50% 100% no-repeat}
.benefits,.faq,main>.form{--width:1080px}
.benefits,.faq,main>.form .panel{display:grid;grid-template-columns:1fr 620px;gap:64px;align-items:start}
.benefits ul,.answers,main>.form form{grid-column:2;margin:0}}`,
};
