import { z } from 'zod';

export const TOKEN_BYTE_COUNT = 16;

export const shareTokenSchema = z.hex().length(TOKEN_BYTE_COUNT * 2);

export const shareLinkSchema = z
  .object({
    url: z.string().nullable().describe('The absolute URL of the public page; null while sharing is off'),
  })
  .meta({ id: 'ShareLink' });
export type ShareLinkDto = z.infer<typeof shareLinkSchema>;
