import { DAY_MS, MINUTE_MS } from '../calendar';
import type { RecordEdit } from '../records';
import {
  actionPlan,
  addOwnFix,
  addRoom,
  answerQuestion,
  type AnswerValue,
  checkIdToOpen,
  closeFix,
  ownFixId,
  questionsOfRoom,
  ROOM_TYPES,
} from '../safety';
import { type SampleHistory, seededRandom } from './history';
import { SafetyDevice } from './safetyDevice';

const FIVE_YEARS = { days: 1826, checks: 200, openFixes: 100 };

const ADDED_ROOMS = {
  'bathroom-upstairs': 'Upstairs bathroom',
  'bedroom-guest': 'Guest room',
  'living_room-den': 'Den',
  'entry-back': 'Back door',
};

/** Checks at even intervals, made with the app's own rules, with fixes finished in between. */
export const safetySample: SampleHistory = ({ now, days, seed }) => {
  const random = seededRandom(seed);
  const device = new SafetyDevice('sample');
  const edits: RecordEdit[] = [];
  const save = (made: RecordEdit[], at: number): void => {
    device.save(made, at);
    edits.push(...made);
  };
  const start = now - days * DAY_MS;
  const checks = Math.round((days * FIVE_YEARS.checks) / FIVE_YEARS.days);
  const gap = (days * DAY_MS) / checks;
  const goalAfter = (done: number): number =>
    Math.max(5, Math.round((done * FIVE_YEARS.openFixes) / FIVE_YEARS.checks));

  const added = days > 365 ? Object.entries(ADDED_ROOMS) : [];
  for (const [id, label] of added) save(addRoom(id, label, start), start);
  const roomIds = [...ROOM_TYPES, ...added.map(([id]) => id)];

  for (let index = 0; index < checks; index++) {
    const roomId = roomIds[index % roomIds.length] ?? 'bathroom';
    const checkedAt = Math.round(start + index * gap);
    const goal = goalAfter(index + 1);
    const checkId = checkIdToOpen(device.records.checks, roomId, checkedAt);
    const yesShare = actionPlan(device.records).length < goal ? 0.55 : 0.3;
    questionsOfRoom(roomId).forEach((question, place) => {
      const roll = random();
      const value: AnswerValue = roll < yesShare ? 'yes' : roll > 0.96 ? 'unsure' : 'no';
      const at = checkedAt + place * MINUTE_MS;
      save(answerQuestion(device.records, { checkId, question, value }, at), at);
    });
    const plan = actionPlan(device.records);
    plan.slice(0, Math.max(0, plan.length - goal)).forEach((fix, place, closing) => {
      const at = Math.round(checkedAt + (gap * (place + 1)) / (closing.length + 1));
      save(closeFix(device.records.fixes, fix.id, random() < 0.9 ? 'done' : 'dismissed', at), at);
    });
  }

  for (let open = actionPlan(device.records).length; checks > 0 && open < goalAfter(checks); open++) {
    const own = {
      id: ownFixId(`sample${open}`, now),
      title: `Tighten loose screw ${open + 1}`,
      roomId: null,
    };
    save(addOwnFix(device.records.fixes, own, now - DAY_MS), now - DAY_MS);
  }
  return edits;
};
