import { describe, expect, it } from 'vitest';
import { fixTitleSchema, ROOM_QUESTIONS, ROOM_TYPES } from '../../src';

const LISTED_BY_CDC_OR_HOME_FAST = `
loose-rug floor-clutter cord-across-path furniture-blocks-path damaged-flooring slick-floor 
dim-room pet-care-trip loose-footwear bed-light-out-of-reach dark-route-to-toilet bed-hard-to-leave 
toilet-far-from-bed slick-tub no-bath-grab-bar no-toilet-grab-bar toilet-hard-to-rise 
bath-hard-to-enter wet-bathroom-floor items-out-of-reach unsafe-step-stool carrying-meals 
seat-hard-to-leave stair-clutter broken-step dark-stairs stair-switch-one-end dead-stair-bulb 
loose-stair-carpet loose-handrail missing-handrail step-edges-unclear stairs-hard-to-climb 
dark-entrance broken-path entry-clutter outdoor-steps-no-rail door-hard-to-use `
  .trim()
  .split(/\s+/);

const VERBS =
  /^(Add|Arrange|Ask|Book|Call|Clear|Free|Get|Have|Keep|Make|Move|Plug|Put|Replace|Roll|Set|Stop|Switch|Take|Turn|Unplug|Use) /;

const questions = [...new Set(Object.values(ROOM_QUESTIONS).flat())];

/** Flesch-Kincaid, with syllables counted as groups of vowels. */
function gradeLevel(sentences) {
  const words = sentences
    .join(' ')
    .toLowerCase()
    .match(/[a-z']+/g);
  const syllables = words.map((word) => word.replace(/(?<!l)e$/, '').match(/[aeiouy]+/g)?.length ?? 1);
  const perWord = syllables.reduce((sum, count) => sum + count) / words.length;
  return (0.39 * words.length) / sentences.length + 11.8 * perWord - 15.59;
}

describe('the question bank', () => {
  it.each(ROOM_TYPES)('asks 8 to 15 different questions about %s', (type) => {
    const ids = ROOM_QUESTIONS[type].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.length).toBeGreaterThanOrEqual(8);
    expect(ids.length).toBeLessThanOrEqual(15);
  });

  it('asks about 81 hazards, including all that the CDC or HOME FAST list', () => {
    const ids = questions.map(({ id }) => id);
    expect(new Set(ids).size).toBe(81);
    expect(ids).toEqual(expect.arrayContaining(LISTED_BY_CDC_OR_HOME_FAST));
  });

  it('gives each one question, a fix that starts with a verb, and one to three steps', () => {
    for (const { ask, fix, steps } of questions) {
      expect(ask).toMatch(/^[^?.]+\?$/);
      expect(fixTitleSchema.parse(fix)).toMatch(VERBS);
      expect([1, 2, 3]).toContain(steps.length);
    }
  });

  it('reads at sixth-grade level or below', () => {
    const text = questions.flatMap(({ ask, why, steps }) => [ask, why, ...steps]);
    expect(gradeLevel(text.flatMap((line) => line.split(/(?<=[.?]) /)))).toBeLessThanOrEqual(6);
  });

  it('never claims to prevent falls, and never sends the member up a ladder or into wiring', () => {
    expect(JSON.stringify(questions)).not.toMatch(/prevent|ladder/i);
    const risky = questions.filter(({ ask }) => /alarm|bulb|wires|outlet/.test(ask));
    expect(risky.filter(({ doer }) => doer === 'self')).toEqual([]);
  });
});
