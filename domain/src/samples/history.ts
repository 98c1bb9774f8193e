import type { RecordEdit } from '../records';

/** An invented past for the demo account, tests and benchmarks. The same options give the same edits. */
export type SampleHistory = (options: { now: number; days: number; seed: number }) => RecordEdit[];

/** Numbers in [0, 1) that repeat for a seed. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
