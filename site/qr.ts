import { create } from 'qrcode';

// Scanners need this many blank modules around the code.
const QUIET_ZONE = 4;

/** A QR code as one SVG path, to be drawn dark on light in a square view box of `size`. */
export function qrCodeOf(text: string): { size: number; path: string } {
  const { modules } = create(text);
  const squares = [...modules.data].flatMap((isDark, index) => {
    const x = (index % modules.size) + QUIET_ZONE;
    const y = Math.floor(index / modules.size) + QUIET_ZONE;
    return isDark ? `M${x} ${y}h1v1h-1z` : [];
  });
  return { size: modules.size + 2 * QUIET_ZONE, path: squares.join('') };
}

/** A QR code as an SVG file, which prints sharply at any size. */
export function qrSvgOf(text: string): string {
  const { size, path } = qrCodeOf(text);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path fill="#fff" d="M0 0h${size}v${size}H0z"/><path d="${path}"/></svg>`;
}
