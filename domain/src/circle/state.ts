import type { HelpRequest } from './helpRequest';
import type { CircleRole } from './people';

export interface Membership {
  id: string;
  userId: string | null;
  name: string;
  role: CircleRole;
  /** `removed` also covers a canceled invite and a helper who left. */
  status: 'invited' | 'active' | 'removed';
  shareLocation: boolean;
  inviteCode: string;
  inviteExpiresAt: number;
}

/** Who is in a circle. `id` is the owner's account id. */
export interface CircleRoster {
  id: string;
  ownerName: string;
  members: Membership[];
}

/** The server keeps all of this in one document, so that any rule over it is one atomic write. */
export interface CircleState extends CircleRoster {
  requests: HelpRequest[];
}

export interface CircleActor {
  id: string;
  name: string;
}
