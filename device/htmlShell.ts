// Loading each new HTML as a document would flash and jump to the top. So the web view loads this
// shell once, and is then posted `{ html, revealedId }`, of which it redraws only what differs.
const SCRIPT = `
function redraw(shown, next) {
  if (shown.isEqualNode(next)) return;
  const isAlike = shown.cloneNode().isEqualNode(next.cloneNode());
  if (!isAlike || shown.childNodes.length !== next.childNodes.length) return shown.replaceWith(next);
  [...next.childNodes].forEach((child, index) => redraw(shown.childNodes[index], child));
}

let lastRevealed;
function reveal(id) {
  const sections = [...document.querySelectorAll('section')];
  const index = sections.findIndex((section) => section.id === id);
  if (index >= 0 && lastRevealed !== id + index) {
    scrollBy({ top: sections[index].getBoundingClientRect().top - (index === 0 ? 200 : 32) });
  }
  lastRevealed = id + index;
}

addEventListener('message', ({ data }) => {
  const next = new DOMParser().parseFromString(data.html, 'text/html');
  const top = scrollY;
  const style = next.querySelector('style') ?? document.createElement('style');
  redraw(document.querySelector('style'), style);
  redraw(document.body, next.body);
  if (scrollY !== top) scrollTo({ top, behavior: 'instant' });
  reveal(data.revealedId);
});

addEventListener('submit', (event) => event.preventDefault());
addEventListener('click', (event) => {
  if (event.target.closest('a')) event.preventDefault();
  const section = event.target.closest('section');
  if (section && !event.target.closest('summary')) ReactNativeWebView.postMessage(section.id);
});`;

export function htmlShellOf(pageWidth: number): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=${pageWidth}">
<style></style><style>form,iframe{pointer-events:none}</style>
<script>${SCRIPT}</script></head><body></body></html>`;
}
