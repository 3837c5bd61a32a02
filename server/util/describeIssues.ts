import type { z } from 'zod';

/** "lat must be a number from -90 to 90; days must be ...". It never quotes the input. */
export function describeIssues(error: z.ZodError): string {
  const messages = error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
  return [...new Set(messages)].join('; ');
}
