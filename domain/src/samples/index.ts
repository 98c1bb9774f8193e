import { type AnyKind, applyEdit, type SyncedRecord } from '../records';
import type { SampleHistory } from './history';
import { labelsSample } from './labels';
import { medicinesSample } from './medicines';
import { pharmacySample } from './pharmacy';
import { safetySample } from './safety';
import { wellnessSample } from './wellness';

const SAMPLES = [safetySample, pharmacySample, medicinesSample, labelsSample, wellnessSample];

/** Every record of an invented member, ready to store or push. */
export function sampleRecords(options: Parameters<SampleHistory>[0]): Map<AnyKind, SyncedRecord[]> {
  const kinds = new Map<AnyKind, Map<string, SyncedRecord>>();
  const source = { now: options.now, deviceId: 'sample' };
  for (const edit of SAMPLES.flatMap((sample) => sample(options))) {
    const records = kinds.get(edit.kind) ?? new Map<string, SyncedRecord>();
    kinds.set(edit.kind, records.set(edit.id, applyEdit(records.get(edit.id), edit, source)));
  }
  return new Map([...kinds].map(([kind, records]) => [kind, [...records.values()]]));
}
