export const STYLE = `
:root { color-scheme: light dark;
  --ground: light-dark(#f3f5f4, #111715); --card: light-dark(#fff, #1b2320);
  --ink: light-dark(#17211d, #e8eeeb); --soft: light-dark(#56645e, #a0afa8);
  --line: light-dark(#d9e0dc, #33403a); --brand: light-dark(#346556, #8ccab5);
  --tint: light-dark(#e4efea, #24382f); --alarm: light-dark(#fbe4e1, #4a2420) }
* { box-sizing: border-box; margin: 0; min-width: 0 }
body { max-width: 1160px; margin: auto; padding: 24px 16px; display: grid; gap: 16px;
  background: var(--ground); color: var(--ink); font: 15px/1.45 system-ui, sans-serif }
h1 { font-size: 24px } h2 { font-size: 17px } a { color: var(--brand) }
small, header p, .row p { color: var(--soft); font-weight: 400 }
main { display: grid; gap: 16px; align-items: start }
@media (min-width: 820px) { main { grid-template-columns: 400px 1fr } }
section { padding: 20px; border: 1px solid var(--line); border-radius: 14px; background: var(--card) }
section, form { display: grid; gap: 14px }
nav { display: flex; flex-wrap: wrap; gap: 4px }
nav a { padding: 8px 14px; border-radius: 20px; font-weight: 600; text-decoration: none }
nav a[aria-current=page], button { background: var(--brand); color: var(--card) }
label { display: grid; gap: 4px; font-weight: 600 }
input, textarea, select { width: 100%; padding: 10px 12px; border: 1px solid var(--line);
  border-radius: 8px; background: var(--ground); color: inherit; font: 400 15px system-ui, sans-serif }
button { justify-self: start; min-height: 44px; padding: 0 20px; border: 0; border-radius: 8px;
  font: inherit; font-weight: 600; cursor: pointer }
button.quiet, .badge { background: var(--tint); color: var(--brand) }
.badge { padding: 2px 8px; border-radius: 6px; font-size: 11px; font-weight: 700; text-transform: uppercase }
.envelope { display: flex; flex-wrap: wrap; gap: 8px; align-items: center }
.envelope small { margin-left: auto }
.row { display: grid; gap: 2px; padding: 12px 4px; border-top: 1px solid var(--line);
  color: inherit; text-decoration: none }
a.row:hover { background: var(--ground) }
.row p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
.bubble, .notice { padding: 12px 16px; border-radius: 12px; background: var(--tint) }
.notice[role=alert] { background: var(--alarm) }
.bubble, pre { white-space: pre-wrap; overflow-wrap: anywhere }
iframe { width: 100%; height: 440px; border: 1px solid var(--line); border-radius: 8px; background: #fff }
summary { color: var(--soft); cursor: pointer }
`;

/** Fetches the page again and again, and swaps in each live part that has changed. */
export const KEEP_LIVE = `
const shown = new Map([...document.querySelectorAll('[data-live]')].map((part) => [part, part.innerHTML]));
setInterval(async () => {
  const html = await (await fetch(location.href)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  for (const [part, before] of shown) {
    const latest = page.getElementById(part.id)?.innerHTML ?? '';
    if (latest === before || part.querySelector('input:focus, textarea:focus')) continue;
    part.innerHTML = latest;
    shown.set(part, latest);
  }
}, 1500);
`;
