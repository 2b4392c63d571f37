import { Router, type Request, type RequestHandler, type Response } from 'express';

import { HOUR } from '@/domain/core/time';

import type { Fault } from '../core/faults';
import { defineStandIn, type StandInContext } from '../core/standIn';
import { pictureRoutes, pictureUrl } from '../meta/pictures';
import { sampleChannels, type Channel, type Video } from './channels';

const API_KEY = 'youtube-key-for-development';
const DEFAULT_PAGE_SIZE = 5;

type Problem = [status: number, reason: string, message: string];

const FAULT_ANSWERS: Partial<Record<Fault, Problem>> = {
  down: [503, 'backendError', 'The service is currently unavailable.'],
  throttled: [403, 'quotaExceeded', 'You have exceeded your quota.'],
  refusing: [403, 'forbidden', 'Access forbidden.'],
};
const WRONG_KEY: Problem = [400, 'badRequest', 'API key not valid. Please pass a valid API key.'];
const NO_PLAYLIST: Problem = [404, 'playlistNotFound', 'The playlist cannot be found.'];

function refuse(response: Response, [code, reason, message]: Problem) {
  response.status(code).json({ error: { code, message, errors: [{ message, reason }] } });
}

/** Each item has its id and the parts that were asked for. An empty list has no `items` at all. */
function listOf({ query }: Request, all: object[], pageSize = Infinity) {
  const parts = ['id', ...String(query.part).split(',')];
  const start = Number(query.pageToken ?? 0);
  const items = all
    .slice(start, start + pageSize)
    .map((item) => Object.fromEntries(Object.entries(item).filter(([key]) => parts.includes(key))));
  return {
    pageInfo: { totalResults: all.length, resultsPerPage: items.length },
    nextPageToken: start + pageSize < all.length ? String(start + pageSize) : undefined,
    items: items.length > 0 ? items : undefined,
  };
}

const uploadsIdOf = ({ id }: Channel) => id.replace('UC', 'UU');
const videoIdOf = ([hoursAgo]: Video) => `video${String(hoursAgo).padStart(6, '0')}`;

function toChannelResource(channel: Channel) {
  const { id, title, handle, subscribers } = channel;
  return {
    id,
    snippet: { title, customUrl: handle },
    statistics: {
      subscriberCount: subscribers?.toString(),
      hiddenSubscriberCount: subscribers === null,
    },
    contentDetails: { relatedPlaylists: { uploads: uploadsIdOf(channel) } },
  };
}

/** Answers as YouTube's Data API does. */
export function startYouTube(context: StandInContext) {
  const channels = sampleChannels();
  const startedAt = context.now();

  function toVideoResource(video: Video) {
    const [hoursAgo, title, views, likes, comments] = video;
    const publishedAt = new Date(startedAt - hoursAgo * HOUR).toISOString();
    const thumbnails = { medium: { url: pictureUrl(context.browserUrl, hoursAgo) } };
    return {
      id: videoIdOf(video),
      snippet: { title, publishedAt, thumbnails },
      statistics: { viewCount: `${views}`, likeCount: `${likes}`, commentCount: `${comments}` },
    };
  }

  const admit: RequestHandler = async (request, response, next) => {
    if (request.get('x-goog-api-key') !== API_KEY) return refuse(response, WRONG_KEY);
    const fault = await context.faults.meet('youtube');
    const problem = FAULT_ANSWERS[fault];
    if (problem) refuse(response, problem);
    else if (fault === 'dropping') response.destroy();
    else next();
  };

  const api = Router()
    .get('/channels', (request, response) => {
      const handle = String(request.query.forHandle).toLowerCase().replace(/^@?/, '@');
      const found = channels.filter(
        (each) => each.id === request.query.id || each.handle === handle,
      );
      response.json(listOf(request, found.map(toChannelResource)));
    })
    .get('/playlistItems', (request, response) => {
      const { playlistId, maxResults = DEFAULT_PAGE_SIZE } = request.query;
      const videos = channels.find((each) => uploadsIdOf(each) === playlistId)?.videos ?? [];
      if (videos.length === 0) return refuse(response, NO_PLAYLIST);
      const uploads = videos.map((video) => ({ contentDetails: { videoId: videoIdOf(video) } }));
      response.json(listOf(request, uploads, Number(maxResults)));
    })
    .get('/videos', (request, response) => {
      const ids = String(request.query.id).split(',');
      const found = channels
        .flatMap(({ videos }) => videos)
        .filter((each) => ids.includes(videoIdOf(each)));
      response.json(listOf(request, found.map(toVideoResource)));
    });

  return defineStandIn({
    config: { apiKey: API_KEY, url: `${context.url}/v3` },
    routes: Router().use('/v3', admit, api).use(pictureRoutes()),
    control: { channels },
  });
}
