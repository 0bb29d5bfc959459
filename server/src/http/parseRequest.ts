import { idSchema, listFieldErrors } from '@gatefold/contract';
import type * as z from 'zod';
import { ApiError, requireFound } from './ApiError';

const REPORTED_ISSUE_LIMIT = 20;

export const isIdParameter = (name: string): boolean => name === 'id' || name.endsWith('Id');

export function parsePathParams(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      isIdParameter(name) ? requireFound(idSchema.safeParse(value).data, name) : value,
    ]),
  );
}

export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, REPORTED_ISSUE_LIMIT);
  const detail = issues
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
  throw new ApiError('validation_failed', detail, { errors: listFieldErrors(issues, input) });
}
