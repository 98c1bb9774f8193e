import { LOWEST_STAMP } from '@home-safety/domain';
import { z } from 'zod';

const LEAVES = [
  ...[
    'c0ffee00-0000-4000-8000-000000000001',
    'sam@example.com',
    'ACDEFGHJ',
    'ACDEFGHJKMNP',
    '2027-01-06',
    LOWEST_STAMP,
  ],
  ...['text', 'plan', 'bathroom', 'http://127.0.0.1/app/', 120, 80, 3, true, null, {}],
];

/** Well-formed values of a schema: one for each branch of its unions, with every optional part filled in. */
export function examplesOf(schema): unknown[] {
  const { def } = schema;
  if (def.type === 'object') {
    const fields = Object.entries(def.shape).map(([key, field]) => [key, examplesOf(field)]);
    const count = Math.max(1, ...fields.map(([, values]) => values.length));
    return Array.from({ length: count }, (_, index) =>
      Object.fromEntries(fields.map(([key, values]) => [key, values[index % values.length]])),
    );
  }
  if (def.type === 'union') return def.options.flatMap(examplesOf);
  if (def.type === 'array') return examplesOf(def.element).map((item) => [item]);
  if (def.innerType) return examplesOf(def.innerType);
  if (def.type === 'record' && def.keyType.options)
    return [Object.fromEntries(def.keyType.options.map((key) => [key, examplesOf(def.valueType)[0]]))];
  if (def.type === 'literal') return def.values.slice(0, 1);
  if (def.type === 'enum') return schema.options.slice(0, 1);
  return [LEAVES.find((leaf) => z.safeParse(schema, leaf).success)];
}

type Path = (string | number)[];

/** The path of every value inside `value`, itself included. */
export function pathsIn(value: unknown, path: Path = []): Path[] {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

/** `value` as JSON text, with the text `json` in place of whatever was at `path`. */
export function jsonWith(value: unknown, path: Path, json: string): string {
  const holder = { value: structuredClone(value) };
  const steps = ['value', ...path];
  steps.slice(0, -1).reduce((inner, step) => inner[step], holder)[steps.at(-1)] = 'THE-GAP';
  return JSON.stringify(holder.value).replace('"THE-GAP"', () => json);
}
