/** @jsxImportSource preact */
import { renderToString } from 'preact-render-to-string';

import type { BlockOf } from '@/domain/pages/types';
import { playerUrlOf } from '@/domain/pages/video';

import { Missing } from './parts';

function PlayLink({ playerUrl, label }: { playerUrl: string; label: string }) {
  return (
    <a href={playerUrl} aria-label={`Play: ${label}`}>
      <svg viewBox="0 0 160 82">
        <circle cx="80" cy="42" r="11" fill="#fff" />
        <path d="M76.5 36.5v11l9.5-5.5z" fill="#17191c" />
      </svg>
    </a>
  );
}

/** The frame starts as a link to the player, so nothing loads before a tap and no script runs. */
export function Video({ block: { url, title } }: { block: BlockOf<'video'> }) {
  const playerUrl = playerUrlOf(url);
  if (!playerUrl) return <Missing what="video" />;
  const label = title || 'Video';
  return (
    <figure>
      <iframe
        title={label}
        srcdoc={renderToString(<PlayLink playerUrl={playerUrl} label={label} />)}
        allow="autoplay *; fullscreen *; picture-in-picture *"
      />
      {title && <figcaption>{title}</figcaption>}
    </figure>
  );
}
