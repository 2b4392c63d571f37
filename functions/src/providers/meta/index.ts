import { object, type InferType } from 'yup';

export const metaConfigSchema = object({});

export function createMeta(config: InferType<typeof metaConfigSchema>) {
  return config;
}
