import { parseWebLink } from '@/domain/core/link';

const YOUTUBE_PLAYER = 'https://www.youtube-nocookie.com';
const VIMEO_PLAYER = 'https://player.vimeo.com';
export const PLAYER_ORIGINS = [YOUTUBE_PLAYER, VIMEO_PLAYER];

/** "90", "90s" and "1m30s" are all 90. */
function secondsIn(time: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?$/.exec(time) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function youTubePlayer({ pathname, searchParams }: URL, idInPath: RegExp): string | null {
  const id = searchParams.get('v') ?? idInPath.exec(pathname)?.[1] ?? '';
  if (!/^[\w-]{11}$/.test(id)) return null;
  const start = secondsIn(searchParams.get('t') ?? searchParams.get('start') ?? '');
  return `${YOUTUBE_PLAYER}/embed/${id}?autoplay=1${start > 0 ? `&start=${start}` : ''}`;
}

function vimeoPlayer({ pathname, searchParams }: URL): string | null {
  const path = /^(?:\/channels\/[^/]+|.*\/videos?)?\/(\d+)(?:\/(\w+))?\/?$/;
  const [, id, keyInPath] = path.exec(pathname) ?? [];
  if (!id) return null;
  // An unlisted video plays only with its key.
  const key = keyInPath ?? searchParams.get('h');
  return `${VIMEO_PLAYER}/video/${id}?autoplay=1&dnt=1${key ? `&h=${encodeURIComponent(key)}` : ''}`;
}

/** The player for a pasted YouTube or Vimeo address or embed code, or null if it is neither. */
export function playerUrlOf(pasted: string): string | null {
  const embedded = /<iframe[^>]* src="([^"]+)"/.exec(pasted)?.[1]?.replaceAll('&amp;', '&');
  const link = parseWebLink(embedded ?? pasted);
  if (!link) return null;
  const url = new URL(link);
  switch (url.hostname.replace(/^(www|m|music|player)\./, '')) {
    case 'youtu.be':
      return youTubePlayer(url, /^\/([^/]+)/);
    case 'youtube.com':
    case 'youtube-nocookie.com':
      return youTubePlayer(url, /^\/(?:embed|shorts|live|v)\/([^/]+)/);
    case 'vimeo.com':
      return vimeoPlayer(url);
    default:
      return null;
  }
}
