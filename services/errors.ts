import { Refusal } from '@/domain/core/refusal';

/** Whether the security rules said no. */
export function isDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

/** An error in words for the person who met it. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isDenied(error)) return "You don't have permission to do this";
  return "That didn't go through. Check your connection and try again";
}
