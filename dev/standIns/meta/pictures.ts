import { Router } from 'express';

const MOODS = [
  { sky: '#dcebf2', leaf: '#5f8f7b', bloom: '#ffffff' },
  { sky: '#dfe9d3', leaf: '#2f5d46', bloom: '#8f7bc4' },
  { sky: '#fbe3d2', leaf: '#4f7a4a', bloom: '#e2604f' },
  { sky: '#f8efc9', leaf: '#6b8e3d', bloom: '#ef8fa7' },
  { sky: '#e6def0', leaf: '#3f6b63', bloom: '#f2b84b' },
] as const;

const STEMS = 7;

function drawGarden(seed: number): string {
  const { sky, leaf, bloom } = MOODS[seed % MOODS.length] ?? MOODS[0];
  const flowers = Array.from({ length: STEMS }, (_, index) => {
    const x = 11 + index * 13;
    const y = 24 + (((seed + 3) * (index + 2) ** 2) % 37);
    return `<path d="M${x} 90V${y}" stroke="${leaf}" stroke-width="1.5"/>
      <path d="M${x} ${y + 22}q1-9 8-10q0 9-8 10" fill="${leaf}"/>
      <circle cx="${x}" cy="${y}" r="5.5" fill="${bloom}"/>
      <circle cx="${x}" cy="${y}" r="1.8" fill="${leaf}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${sky}"/>${flowers.join('')}
    <ellipse cx="50" cy="104" rx="75" ry="24" fill="${leaf}"/></svg>`;
}

export function pictureUrl(standInUrl: string, seed: number): string {
  return `${standInUrl}/pictures/${seed}.svg`;
}

/** Drawn gardens, in place of the photos that a network would host. */
export function pictureRoutes() {
  return Router().get('/pictures/:seed.svg', ({ params }, response) => {
    response.type('svg').send(drawGarden(Number(params.seed) || 0));
  });
}
