/** A failure whose message tells the person what to do. Commands print it without a stack. */
export class Problem extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
