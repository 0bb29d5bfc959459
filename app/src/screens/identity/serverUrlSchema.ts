import { createIssue } from '@gatefold/contract';
import * as z from 'zod';

/** Reduces a typed or pasted address to its origin. The default scheme is `https`. */
export function createServerUrlSchema(allowsCleartext: boolean): z.ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .overwrite(text =>
      (text.includes('://') ? text : `https://${text}`).split(/[/?#]/, 3).join('/'),
    )
    .refine(
      url => /^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?$/.test(url),
      createIssue('invalid_server_url', 'must be an HTTP origin'),
    )
    .refine(
      url => allowsCleartext || !url.startsWith('http:'),
      createIssue('insecure_server_url', 'must use https in a release build'),
    );
}
