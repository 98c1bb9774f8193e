/** Yes always means a hazard. Records hold the id, so an id is never changed or reused. */
export interface SafetyQuestion {
  id: string;
  ask: string;
  why: string;
  /** The fix's title. It starts with a verb. */
  fix: string;
  steps: string[];
  doer: 'self' | 'helper' | 'trade';
  /** Free, low-cost or a bigger job. */
  size: 'free' | 'low' | 'big';
  /** Set where the fix should not wait. */
  danger?: 'fire' | 'shock' | 'gas';
}
