import type { ScreenTable } from '../../navigation/routes';
import { FeedScreen } from './FeedScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { InviteScreen } from './InviteScreen';
import { JoinScreen } from './JoinScreen';
import { PeopleScreen } from './PeopleScreen';
import { PostScreen } from './PostScreen';
import { ShareDraftScreen } from './ShareDraftScreen';
import { ShareScreen } from './ShareScreen';

export const circleScreens: ScreenTable = {
  Circle: PeopleScreen,
  CircleInvite: InviteScreen,
  CircleInviteCode: InviteCodeScreen,
  CircleJoin: JoinScreen,
  Feed: FeedScreen,
  Post: PostScreen,
  Share: ShareScreen,
  ShareDraft: ShareDraftScreen,
};
