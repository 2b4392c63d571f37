import { object, type InferType } from 'yup';

export const youtubeConfigSchema = object({});

export function createYouTube(config: InferType<typeof youtubeConfigSchema>) {
  return config;
}
