const REFUSALS = {
  not_in_circle: [403, 'You are not in this circle.'],
  circle_paused: [403, "This circle is paused because its plan isn't active."],
  member_only: [403, 'Only the person whose circle this is can do that.'],
  helpers_only: [403, 'Only a helper in this circle can do that.'],
  circle_busy: [409, 'Many people are changing this at once. Please try again.'],
  circle_full: [409, 'This circle is full. It can have 12 people, so someone must leave first.'],
  too_many_invites: [409, 'You have 24 unused invites. Cancel one to make room.'],
  invite_unknown: [404, "We can't find that invite. Check the code, or ask for a new one."],
  invite_expired: [409, 'That invite is more than 7 days old. Please ask for a new one.'],
  invite_used: [409, 'That invite has already been used. Please ask for a new one.'],
  invite_canceled: [409, 'That invite was canceled. Please ask for a new one.'],
  own_invite: [409, 'That invite is to your own circle. Send it to the person you invited.'],
  already_in_circle: [409, 'You are already in this circle.'],
  person_unknown: [404, 'That person is no longer in your circle.'],
  request_unknown: [404, 'That request is no longer on the help board.'],
  request_closed: [409, 'That request is closed. No more help is needed with it.'],
  already_asked: [409, 'You have already asked for help with this. It is on the help board.'],
  already_claimed: [409, 'Someone else has already claimed this.'],
  not_your_claim: [409, 'You are no longer the helper for this request.'],
  nobody_to_thank: [409, 'Nobody has claimed this request.'],
  board_full: [409, 'The help board holds 30 requests. Mark one done or withdraw one first.'],
  notes_full: [409, 'This request has 40 notes, which is all it can hold.'],
  post_unknown: [404, 'That post is no longer shared with you.'],
  no_recipients: [409, 'Nobody you chose can get this now. Choose who should see it again.'],
  replies_full: [409, 'This post has 50 replies, which is all it can hold.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type CircleRefusalCode = keyof typeof REFUSALS;

/** Thrown by a circle rule. Its message is plain enough to show as it is. */
export class CircleRefusal extends Error {
  readonly code: CircleRefusalCode;
  readonly status: number;

  constructor(code: CircleRefusalCode, message: string = REFUSALS[code][1]) {
    super(message);
    this.code = code;
    this.status = REFUSALS[code][0];
  }
}

/** After these, a phone erases its copy of that circle. */
export function endsCircleAccess(code: string): boolean {
  return code === 'not_in_circle' || code === 'circle_paused';
}
