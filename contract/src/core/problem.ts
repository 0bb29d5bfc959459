import * as z from 'zod';

/** Values that the app interpolates into the translation of an error or a notification. */
export const messageParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type MessageParams = z.infer<typeof messageParamsSchema>;

const fieldErrorSchema = z.object({
  path: z.string(),
  code: z.string(),
  params: messageParamsSchema.optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  params: messageParamsSchema.optional(),
  errors: z.array(fieldErrorSchema).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Error codes that any route can return, with their HTTP statuses. */
export const commonErrors = {
  malformed_request: 400,
  unauthenticated: 401,
  session_expired: 401,
  permission_denied: 403,
  module_disabled: 403,
  membership_inactive: 403,
  not_found: 404,
  id_conflict: 409,
  state_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  required: 422,
  invalid_value: 422,
  invalid_email: 422,
  invalid_phone: 422,
  invalid_characters: 422,
  invalid_time_zone: 422,
  date_out_of_range: 422,
  end_before_start: 422,
  too_short: 422,
  too_long: 422,
  too_small: 422,
  too_large: 422,
  too_many_items: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

function classifyIssue(issue: z.core.$ZodIssue): Omit<FieldError, 'path'> {
  switch (issue.code) {
    case 'custom': {
      const { code = 'invalid_value', ...params } = issue.params ?? {};
      return Object.keys(params).length > 0 ? { code, params } : { code };
    }
    case 'too_small': {
      const minimum = Number(issue.minimum);
      if (issue.origin === 'number') return { code: 'too_small', params: { minimum } };
      return minimum === 1 ? { code: 'required' } : { code: 'too_short', params: { minimum } };
    }
    case 'too_big': {
      const params = { maximum: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_items' : 'too_large', params };
    }
    default:
      return { code: 'invalid_value' };
  }
}

function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce(
    (value, key) => (value as Record<PropertyKey, unknown> | undefined)?.[key],
    root,
  );
}

/** Maps the issues from parsing `input` to stable codes. The server and the forms both use it. */
export function listFieldErrors(issues: readonly z.core.$ZodIssue[], input: unknown): FieldError[] {
  return issues.map(issue => {
    const value = getValueAtPath(input, issue.path);
    const isMissing = issue.code !== 'custom' && (value ?? '') === '';
    return {
      path: issue.path.join('.'),
      ...(isMissing ? { code: 'required' } : classifyIssue(issue)),
    };
  });
}
