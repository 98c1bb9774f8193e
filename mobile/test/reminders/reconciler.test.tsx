import { act, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { getCalendars } from 'expo-localization';
import { defineTask } from 'expo-task-manager';
import { notifier as device } from '../../src/device/notifier';
import type { NotifierInMemory } from '../../src/device/notifierInMemory';
import { changeSession, currentStore } from '../../src/store/appStore';
import { collectHelpNotices } from '../../src/store/help';
import { markDoses, removeMedicine } from '../../src/store/medicines';
import { handleNotice } from '../../src/store/reminders';
import { sessionEnded } from '../../src/store/session/sessionSlice';
import '../../src/tasks';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';
import { addMedicine, dispatch, doseLogs, monday, MONDAY, reconcile, setClock, tuesday } from './support';

jest.mock('../../src/device/notifier', () => ({
  notifier: jest.requireActual('../../src/device/notifierInMemory').createNotifierInMemory(),
}));
jest.mock('../../src/store/help', () => ({
  ...jest.requireActual('../../src/store/help'),
  collectHelpNotices: jest.fn(() => async () => []),
}));

const notifier = device as NotifierInMemory;
const scheduledAt = (time) => [...notifier.scheduled.values()].find((notice) => notice.time === time);
const [[taskName, runTask]] = jest.mocked(defineTask).mock.calls as never as [
  [string, () => Promise<number>],
];

async function ring(time) {
  setClock(time);
  const notice = scheduledAt(time)!;
  await act(() => notifier.fire(notice.id));
  return notice;
}

beforeEach(async () => {
  setClock(monday('07:40'));
  await launchApp(MEMBER);
  await addMedicine('Warfarin');
});
afterEach(resetApp);

test('a mark reaches the queue by itself', async () => {
  await dispatch(markDoses([`${MONDAY}.Warfarin.0`], 'taken'));
  await press(/^Medicines/);
  await screen.findByText('Next reminder: tomorrow at 8:00 AM', {}, { timeout: 20_000 });
  expect([scheduledAt(monday('08:00')), scheduledAt(monday('09:00'))]).toEqual([undefined, undefined]);
});

test('a restart in the minute that a reminder rang does not ring it again', async () => {
  const { id } = await ring(monday('08:00'));
  await notifier.cancel(id);
  setClock(monday('08:00') + 20_000);
  await act(() => changeSession({ standing: MEMBER, ended: null }));
  await reconcile();
  expect(Math.min(...[...notifier.scheduled.values()].map(({ time }) => time))).toBe(monday('09:00'));
});

test('case 19: deleting clears the shown reminder and the queue', async () => {
  await ring(monday('08:00'));
  await dispatch(removeMedicine('Warfarin'));
  await reconcile();
  expect([await notifier.shown(), await notifier.pending()]).toEqual([[], []]);
});

test("yesterday's reminder only opens its dose, so it cannot be taken for today's", async () => {
  const notice = await ring(monday('08:00'));
  setClock(tuesday('08:01'));
  await dispatch(handleNotice({ ...notice, type: 'taken' }));
  expect(await screen.findByText('Did you take this yesterday at 8:00 AM?')).toBeOnTheScreen();
  expect((await doseLogs()).filter(({ mark }) => mark.status === 'taken')).toEqual([]);
});

test('reminders go on after the session ends, and Taken still works', async () => {
  await dispatch(sessionEnded({ reason: 'session_ended' }));
  const { id } = await ring(monday('08:00'));
  await act(() => notifier.press(id, 'taken'));
  expect(await screen.findByText('Taken at 8:00 AM')).toBeOnTheScreen();
  expect(notifier.scheduled.size).toBe(50);
});

test.each([
  ['signing out', () => changeSession({ standing: null, ended: null })],
  ['deletion', async () => (await currentStore()).dispatch(sessionEnded({ reason: 'deleted' }))],
])('%s cancels everything', async (_, leave) => {
  await ring(monday('08:00'));
  await act(async () => void (await leave()));
  await screen.findByRole('button', { name: 'Sign in' }, { timeout: 20_000 });
  expect([await notifier.shown(), await notifier.pending()]).toEqual([[], []]);
});

test("one person's reminder never marks the next person's dose", async () => {
  const notice = await ring(monday('08:00'));
  const next = { ...MEMBER, user: { ...MEMBER.user, id: 'member-2' } };
  await act(() => changeSession({ standing: next, ended: null }));
  await addMedicine('Warfarin');
  await dispatch(handleNotice({ ...notice, type: 'taken' }));
  expect(await doseLogs()).toEqual([]);
});

test.each([
  ['refuses', () => Promise.reject(new Error('No room'))],
  ['silently drops', () => Promise.resolve()],
])('when the phone %s a reminder, Medicines says so until a retry works', async (_, schedule) => {
  notifier.scheduled.clear();
  const broken = jest.spyOn(notifier, 'schedule').mockImplementation(schedule);
  await reconcile();
  await press(/^Medicines.*Check reminders/s);
  expect(screen.getByText('Some reminders could not be set')).toBeOnTheScreen();
  expect(screen.getByText('No reminder is set right now.')).toBeOnTheScreen();
  broken.mockRestore();
  await press('Try again');
  expect(await screen.findByText('Next reminder: today at 8:00 AM')).toBeOnTheScreen();
  expect(screen.queryByText('Some reminders could not be set')).toBeNull();
});

test('a test reminder takes one of the 50 places, and gives it back', async () => {
  await press(/^Medicines/);
  await press('Send a test reminder');
  await screen.findByText('A test should come in about 10 seconds.');
  expect(notifier.scheduled.size).toBe(50);
  expect((await ring(monday('07:40') + 10_000)).content.title).toBe('Test reminder');
  expect(notifier.scheduled.size).toBe(50);
});

test('case 3: a new time zone brings one notice', async () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'America/Los_Angeles' }] as never);
  await reconcile();
  await press(/^Medicines/);
  expect(screen.getByText(/^Reminders follow this phone's clock\. Ask a pharmacist/)).toBeOnTheScreen();
  await press('OK');
  await reconcile();
  expect(screen.queryByText('Your time zone changed')).toBeNull();
});

test('the background run tops up reminders, closes yesterday and raises help notices', async () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  const target = { name: 'HelpRequest', params: { circleId: 'member-1', requestId: 'r1' } } as const;
  const claim = { id: 'help.r1', title: 'Sam will help', body: 'Open the app to see.', screen: target };
  jest.mocked(collectHelpNotices).mockReturnValueOnce(async () => [claim]);
  screen.unmount();
  notifier.scheduled.clear();
  setClock(tuesday('03:00'));

  expect(await runTask()).toBe(1);
  expect(notifier.scheduled.size).toBe(50);
  expect(await doseLogs()).toMatchObject([
    { id: `${MONDAY}.Warfarin.0`, mark: { status: 'skipped', at: null } },
  ]);
  expect(await notifier.shown()).toMatchObject([{ content: { topic: 'help', title: 'Sam will help' } }]);
  await notifier.press(claim.id, 'opened');
  expect((await currentStore()).getState().screenRequest).toEqual(target);
});
