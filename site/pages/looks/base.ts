import { SANS_FONTS } from '../../document';

export const WIDE = '@media(min-width:900px)';

const frame = `
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;--gap:clamp(56px,9vw,104px);--width:1080px}
@media(prefers-reduced-motion:no-preference){html{scroll-behavior:smooth}}
body{display:flex;flex-direction:column;min-height:100vh;background:var(--page);color:var(--ink);font:18px/1.6 ${SANS_FONTS};overflow-wrap:anywhere}
header,footer,main>*{padding-inline:max(clamp(20px,5vw,48px),50% - var(--width)/2)}
header{display:flex;align-items:center;min-height:84px;padding-block:16px;background:var(--stage);color:var(--onStage);font-weight:700;line-height:1.25}
header img{width:200px;height:48px;object-fit:contain;object-position:left}
main{flex:1;padding-bottom:var(--gap)}
main>*+*{margin-top:var(--gap)}
main>section:first-child{margin-top:48px}
footer{display:flex;flex-wrap:wrap;gap:4px 24px;padding-block:32px;border-top:1px solid var(--line);color:var(--soft);font-size:15px}
footer strong{margin-right:auto;color:var(--ink)}
h1,h2{line-height:1.12;text-wrap:balance}
h1{font-size:clamp(36px,6vw,56px)}
h2{font-size:clamp(28px,4vw,40px)}
a{color:var(--link);text-underline-offset:3px}
p,blockquote{white-space:pre-line;text-wrap:pretty}
:focus-visible{outline:3px solid var(--link);outline-offset:2px}
main img{display:block;max-width:100%;height:auto;margin-inline:auto;border-radius:var(--round)}
.unseen{position:absolute;width:1px;height:1px;padding:0;overflow:hidden;clip-path:inset(50%)}
.unseen+*{margin-top:48px}
.cta{display:inline-block;padding:16px 32px;border:1px solid var(--link);background:var(--button);color:var(--onButton);font:inherit;font-weight:700;line-height:1.3;text-align:center;text-decoration:none;cursor:pointer}
.cta:active{transform:translateY(1px)}`;

const stage = `
.stage{display:grid;gap:40px 72px;align-items:center;padding-block:clamp(28px,6vw,80px) var(--gap);background:var(--stage)}
.hero,.event{display:grid;gap:36px 64px;align-items:center;color:var(--onStage)}
.words>*+*{margin-top:24px}
.words .cta{margin-top:32px}
.eyebrow{font-size:15px;font-weight:700;line-height:1.4}
.lead{max-width:34em;color:var(--softOnStage);font-size:clamp(19px,2.2vw,22px);line-height:1.5}
.words .prose,.words .prose *{color:var(--softOnStage)}
.words :focus-visible{outline-color:var(--onStage)}
.facts{display:flex;flex-wrap:wrap;gap:16px 48px;line-height:1.4}
dt{margin-bottom:4px;color:var(--softOnStage);font:700 13px/1.4 ${SANS_FONTS};letter-spacing:.1em;text-transform:uppercase}
dd strong{display:block}
.paired .event img{order:-1}
.alone{display:grid;padding:0}
${WIDE}{
.paired{grid-template-columns:1fr 460px;align-items:start;padding-top:40px}
.paired .bare{min-height:520px}
.paired .words .cta{display:none}
.solo .pictured{grid-template-columns:1.1fr 1fr}}`;

const blocks = `
.faq{--width:720px}
.flow>*{max-width:720px}
.flow+.flow{margin-top:28px}
.flow+.heading{margin-top:64px}
.prose{color:var(--soft)}
.prose p{white-space:normal}
.prose>*+*{margin-top:1em}
.prose li+li{margin-top:.4em}
.prose :is(ul,ol){padding-left:1.3em}
.prose strong{color:var(--ink)}
.text ::marker{color:var(--link)}
figcaption{margin-top:12px;color:var(--soft);font-size:16px}
iframe{display:block;width:100%;aspect-ratio:16/9;border:0;border-radius:var(--round);background:linear-gradient(135deg,var(--button),#17191c)}
.benefits ul{display:grid;gap:20px;grid-template-columns:repeat(auto-fit,minmax(min(100%,240px),1fr));margin-top:36px;padding:0;list-style:none;counter-reset:step}
.benefits li{counter-increment:step}
.benefits strong{display:block;margin-bottom:6px;font-size:21px;line-height:1.25}
.benefits p,details p,.intro p{color:var(--soft)}
blockquote{font-size:clamp(22px,3.2vw,32px);line-height:1.35}
.faq h2{margin-bottom:28px}
summary{display:flex;justify-content:space-between;gap:20px;padding-block:18px;font-weight:650;line-height:1.4;list-style:none;cursor:pointer}
summary::-webkit-details-marker{display:none}
summary::after{content:"+";flex:none;color:var(--link);font:400 26px/25px ${SANS_FONTS}}
[open]>summary::after{content:"−"}
details{border-bottom:1px solid var(--line)}
details p{padding-bottom:20px}
.missing{padding:40px 20px;border:2px dashed var(--outline);border-radius:var(--round);color:var(--soft);text-align:center}`;

const form = `
.form{--width:600px}
.panel{scroll-margin-top:24px}
.intro{margin-bottom:24px}
.intro p{margin-top:10px}
.paired h2{font-size:30px}
form{display:grid;gap:18px;font:17px/1.4 ${SANS_FONTS}}
fieldset{min-width:0;padding:0;border:0}
.label{display:block;margin-bottom:6px;padding:0;font-size:15px;font-weight:650}
.label span,.privacy,.consent{color:var(--soft);font-size:14px;font-weight:400}
.input{display:block;width:100%;min-height:50px;padding:12px 14px;border:1px solid var(--outline);border-radius:calc(var(--round)/2);background:var(--card);color:inherit;font:inherit}
textarea{resize:vertical}
.tick{display:flex;gap:12px;min-height:44px;padding-block:10px;cursor:pointer}
.tick input{flex:none;width:24px;height:24px;accent-color:var(--link)}
.consent .tick{padding-block:0}
[aria-invalid=true]{border:2px solid var(--error)}
.error{margin-top:6px;color:var(--error);font-size:15px;font-weight:650}
.notice{padding-left:16px;border-left:4px solid var(--link)}
.notice p{margin-top:8px;color:var(--soft)}
.notice:not(:last-child){margin-bottom:24px}
.privacy{text-align:center;text-wrap:balance}`;

/** The layout that every look shares. A look sets `--round` and the colours. */
export const BASE_CSS = frame + stage + blocks + form;
