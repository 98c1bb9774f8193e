import { reconcileQueue } from '../../src';
import { Member } from '../medicines/member';

/** A member's device with a notification queue, driven as the app drives the real one. */
export class Phone extends Member {
  pending = new Map();
  shown = new Map();
  handedOver = [];
  rings = [];

  /** A launch, a change or a background run. */
  run(now) {
    const queue = {
      pending: [...this.pending.values()],
      shown: [...this.shown.values()],
      handedOver: this.handedOver,
    };
    const changes = reconcileQueue(this.records, queue, now);
    this.handedOver = changes.handedOver;
    for (const id of changes.cancel) {
      this.pending.delete(id);
      this.shown.delete(id);
    }
    for (const reminder of changes.plan) this.pending.set(reminder.id, reminder);
  }

  get queue() {
    return [...this.pending.values()].sort((a, b) => a.at - b.at);
  }

  /** Lets time pass, and returns what rang. */
  passTo(now) {
    const rang = this.queue.filter((reminder) => reminder.at <= now);
    for (const reminder of rang) {
      this.pending.delete(reminder.id);
      this.shown.set(reminder.id, reminder);
    }
    this.rings.push(...rang);
    return rang;
  }
}
