import { MINUTE_MS } from '@home-safety/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeSession, currentStore } from '../../src/store/appStore';
import {
  cancelWaiting,
  refreshCircles,
  removePerson,
  retryWaiting,
  selectOwnCircle,
  selectWaiting,
  sendOrWait,
} from '../../src/store/circle';
import { actOnRequest, collectHelpNotices } from '../../src/store/help';
import { sessionEnded } from '../../src/store/session/sessionSlice';
import { sendNow, syncNow } from '../../src/store/sync';
import { MEMBER } from '../support/launchApp';
import { circleOf, SAM, serve } from './fakeServer';

const RIDE = { circleId: MEMBER.user.id, requestId: 'ride-request' };

async function signedIn() {
  await changeSession({ standing: MEMBER, ended: null });
  const store = await currentStore();
  await store.dispatch(syncNow());
  return store;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await changeSession({ standing: null, ended: null });
  await AsyncStorage.clear();
});

const location = {
  id: 'where-i-am',
  content: { type: 'location', lat: 1, lng: 2, accuracyMeters: null, locatedAt: 1 },
  body: '',
  recipientIds: ['seat-of-sam'],
};

it('holds a location that waited more than 15 minutes until it is confirmed', async () => {
  const routes = {};
  const calls = serve(routes);
  const { dispatch, getState } = await signedIn();
  await dispatch(sendOrWait({ kind: 'post', payload: location }));
  await dispatch(sendNow());
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * MINUTE_MS);
  routes['POST /posts'] = (post) => ({ ...post, replies: [], createdAt: 1 });
  calls.length = 0;
  await dispatch(sendNow());
  expect(selectWaiting(getState())).toMatchObject([{ state: 'stale' }]);
  expect(calls).not.toContain('POST /posts');
  dispatch(retryWaiting(location.id));
  await dispatch(sendNow());
  expect(selectWaiting(getState())).toEqual([]);
});

it('takes back a canceled post that may have arrived', async () => {
  const calls = serve({ 'DELETE /posts/where-i-am': () => ({}) });
  const { dispatch, getState } = await signedIn();
  await dispatch(sendOrWait({ kind: 'post', payload: location }));
  await dispatch(sendNow());
  await dispatch(cancelWaiting(location.id));
  await dispatch(sendNow());
  expect(calls).toContain('DELETE /posts/where-i-am');
  expect(selectWaiting(getState())).toEqual([]);
});

it('does not let a slow read undo a later change', async () => {
  const circle = circleOf(MEMBER.user.id);
  circle.ask(RIDE.requestId, 'A ride');
  const routes = { 'POST /help-requests/ride-request/actions': () => circle.reply };
  serve(routes);
  const { dispatch, getState } = await signedIn();
  const slow = { answer: undefined, reply: circle.reply };
  const answered = new Promise((resolve) => (slow.answer = resolve));
  routes['GET /circles'] = () => answered;
  const reading = dispatch(refreshCircles());
  circle.act(RIDE.requestId, MEMBER.user.id, { type: 'done' });
  await dispatch(actOnRequest(RIDE, { type: 'done' }));
  slow.answer({ circles: [slow.reply] });
  await reading;
  expect(selectOwnCircle(getState()).requests).toMatchObject([{ status: 'done' }]);
});

it('removes a helper again when a restored server brings them back', async () => {
  const { reply } = circleOf(MEMBER.user.id);
  const calls = serve({
    'GET /circles': () => ({ circles: [reply] }),
    'DELETE /circle/members/seat-of-sam': () => ({ ...reply, people: [] }),
  });
  const { dispatch, getState } = await signedIn();
  await dispatch(removePerson('seat-of-sam'));
  await dispatch(syncNow());
  expect(calls.filter((call) => call.startsWith('DELETE')).length).toBeGreaterThan(1);
  expect(selectOwnCircle(getState()).people).toEqual([]);
});

it('gives one notice for a claim, which does not say what the request is for', async () => {
  const circle = circleOf(MEMBER.user.id);
  circle.ask(RIDE.requestId, 'A ride to the cancer clinic');
  serve({ 'GET /circles': () => ({ circles: [circle.reply] }) });
  const { dispatch } = await signedIn();
  expect(await dispatch(collectHelpNotices())).toEqual([]);
  circle.act(RIDE.requestId, SAM, { type: 'claim' });
  const notices = await dispatch(collectHelpNotices());
  expect(notices).toMatchObject([{ title: 'Sam can help', screen: { params: RIDE } }]);
  expect(JSON.stringify(notices)).not.toContain('clinic');
  expect(await dispatch(collectHelpNotices())).toEqual([]);
});

it("erases other people's circles once no plan covers this person", async () => {
  const circles = [MEMBER.user.id, 'walter', 'edith'].map((id) => circleOf(id).reply);
  serve({ 'GET /circles': () => ({ circles }) });
  const { dispatch, getState } = await signedIn();
  dispatch(sessionEnded({ reason: 'plan_inactive' }));
  expect(Object.keys(getState().circleCopies.byId)).toEqual([MEMBER.user.id]);
});
