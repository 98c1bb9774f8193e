import type { Context } from '../context';
import type { Transaction } from '../models/database';

export interface AccountChange {
  userId: string;
  now: number;
  /** The transaction that changes the account. It may run more than once. */
  session: Transaction;
}

/** How a feature follows an account's life. Each hook must be safe to repeat. */
export interface AccountHooks {
  onCreated?(change: AccountChange & { displayName: string }): Promise<void>;
  onPlanChanged?(change: AccountChange & { planEndsAt: number | null }): Promise<void>;
  /** Before the lock's transaction, for calls to outside services. Must not throw when they fail. */
  beforeLock?(userId: string, context: Context): Promise<void>;
  onLock?(change: AccountChange): Promise<void>;
  /** The operator canceled the deletion. */
  onUnlock?(change: AccountChange): Promise<void>;
  /** Removes every trace of the person, their id and name included. */
  onErase?(userId: string): Promise<void>;
  /** Takes away again what `revokedAt` says was taken away after the backup. */
  afterRestore?(now: number): Promise<void>;
}
