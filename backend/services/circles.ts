import { setTimeout as pause } from 'node:timers/promises';
import { CircleRefusal, type CircleRoster, type CircleState } from '@home-safety/domain';
import { Circle, type CircleDoc } from '../models/Circle';
import { batchedReader, collectionOf, type Transaction } from '../models/database';

export type StoredRoster = CircleRoster & Pick<CircleDoc, 'planEndsAt' | 'locked'>;
export type StoredCircle = CircleState & Omit<CircleDoc, '_id'>;

// Every round has a winner, so this is how many writers one circle can have at the same moment.
const MAX_TRIES = 60;
const LONGEST_PAUSE_MS = 40;

const ROSTER_FIELDS = ['ownerName', 'members', 'planEndsAt', 'locked'] as const;
const readRosterDoc = batchedReader(Circle, ROSTER_FIELDS);
const readCircleDoc = batchedReader(Circle, [...ROSTER_FIELDS, 'requests', 'joinedIds', 'changedAt']);

const withId = <Doc extends { _id: string }>(doc: Doc): Doc & { id: string } => ({ ...doc, id: doc._id });

export async function readRoster(id: string): Promise<StoredRoster | undefined> {
  const doc = await readRosterDoc(id);
  return doc && withId(doc);
}

export async function readCircle(id: string): Promise<StoredCircle | undefined> {
  const doc = await readCircleDoc(id);
  return doc && withId(doc);
}

export async function findCircles(filter: object, session?: Transaction): Promise<StoredCircle[]> {
  return (await collectionOf(Circle).find(filter, { session }).toArray()).map(withId);
}

/** Matches the circles in which `userId` is an active helper. */
export function helpedBy(userId: string): object {
  return { joinedIds: userId, members: { $elemMatch: { userId, status: 'active' } } };
}

export function isPaused(circle: StoredRoster, now: number): boolean {
  return (circle.planEndsAt ?? 0) <= now;
}

/**
 * Applies a domain rule as one atomic write. If someone else wrote first, the rule runs again on what they
 * left, so a claim, a seat or a code is never given twice.
 */
export async function changeCircle(
  read: StoredCircle,
  now: number,
  rule: (circle: CircleState, at: number) => CircleState,
  session?: Transaction,
): Promise<StoredCircle> {
  let circle: StoredCircle | undefined = read;
  for (let tries = 1; tries <= MAX_TRIES; tries += 1) {
    if (!circle) throw new CircleRefusal('not_in_circle');
    const changedAt = Math.max(now, circle.changedAt + 1);
    const { members, requests } = rule(circle, changedAt);
    if (members === circle.members && requests === circle.requests) return circle;
    const joinedIds = [...new Set([...circle.joinedIds, ...members.flatMap(({ userId }) => userId ?? [])])];
    const changes = { members, requests, joinedIds, changedAt };
    const { matchedCount } = await collectionOf(Circle).updateOne(
      { _id: circle.id, changedAt: circle.changedAt },
      { $set: changes },
      { session },
    );
    if (matchedCount === 1) return { ...circle, ...changes };
    await pause(Math.random() * Math.min(LONGEST_PAUSE_MS, tries * 5));
    [circle] = await findCircles({ _id: read.id }, session);
  }
  throw new CircleRefusal('circle_busy');
}
