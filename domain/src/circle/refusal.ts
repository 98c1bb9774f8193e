/** `forbidden` is a 403, `missing` a 404 and `conflict` a 409. */
export type CircleRefusalKind = 'forbidden' | 'missing' | 'conflict';

const REFUSALS = {
  not_in_circle: ['forbidden', 'You are not in this circle.'],
  circle_paused: ['forbidden', "This circle is paused because its plan isn't active."],
  member_only: ['forbidden', 'Only the person whose circle this is can do that.'],
  helpers_only: ['forbidden', 'Only a helper in this circle can do that.'],
  circle_busy: ['conflict', 'Many people are changing this at once. Please try again.'],
  circle_full: ['conflict', 'This circle is full. It can have 12 people, so someone must leave first.'],
  too_many_invites: ['conflict', 'You have 24 unused invites. Cancel one to make room.'],
  invite_unknown: ['missing', "We can't find that invite. Check the code, or ask for a new one."],
  invite_expired: ['conflict', 'That invite is more than 7 days old. Please ask for a new one.'],
  invite_used: ['conflict', 'That invite has already been used. Please ask for a new one.'],
  invite_canceled: ['conflict', 'That invite was canceled. Please ask for a new one.'],
  own_invite: ['conflict', 'That invite is to your own circle. Send it to the person you invited.'],
  already_in_circle: ['conflict', 'You are already in this circle.'],
  person_unknown: ['missing', 'That person is no longer in your circle.'],
  request_unknown: ['missing', 'That request is no longer on the help board.'],
  request_closed: ['conflict', 'That request is closed. No more help is needed with it.'],
  already_asked: ['conflict', 'You have already asked for help with this. It is on the help board.'],
  already_claimed: ['conflict', 'Someone else has already claimed this.'],
  not_your_claim: ['conflict', 'You are no longer the helper for this request.'],
  nobody_to_thank: ['conflict', 'Nobody has claimed this request.'],
  board_full: ['conflict', 'The help board holds 30 requests. Mark one done or withdraw one first.'],
  notes_full: ['conflict', 'This request has 40 notes, which is all it can hold.'],
  post_unknown: ['missing', 'That post is no longer shared with you.'],
  no_recipients: ['conflict', 'Nobody you chose can get this now. Choose who should see it again.'],
  replies_full: ['conflict', 'This post has 50 replies, which is all it can hold.'],
} as const satisfies Record<string, readonly [CircleRefusalKind, string]>;

export type CircleRefusalCode = keyof typeof REFUSALS;

/** Thrown by a circle rule. Its message is plain enough to show as it is. */
export class CircleRefusal extends Error {
  readonly code: CircleRefusalCode;
  readonly kind: CircleRefusalKind;

  constructor(code: CircleRefusalCode, message: string = REFUSALS[code][1]) {
    super(message);
    this.code = code;
    this.kind = REFUSALS[code][0];
  }
}

/** After these, a phone erases its copy of that circle. */
export function endsCircleAccess(code: string): boolean {
  return code === 'not_in_circle' || code === 'circle_paused';
}
