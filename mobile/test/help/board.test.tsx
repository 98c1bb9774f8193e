import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { launchApp, MEMBER, press, resetApp } from '../support/launchApp';
import { circleOf, SAM, serve } from './fakeServer';

afterEach(resetApp);

it("asks in two taps, offers the phone's share sheet, and shows who claimed it", async () => {
  const circle = circleOf(MEMBER.user.id);
  serve({
    'GET /circles': () => ({ circles: [circle.reply] }),
    'GET /help-requests': () => circle.reply,
    'POST /help-requests': ({ id, title }) => {
      circle.ask(id, title);
      return circle.reply;
    },
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchApp(MEMBER);
  for (const name of [/^Help board/, 'Ask for help', 'A ride', 'Send request', 'Send a message too'])
    await press(name);
  expect(share.mock.calls[0][0].message).toContain('A ride');

  circle.act(circle.reply.requests[0].id, SAM, { type: 'claim' });
  await screen.findByText('Claimed by Sam', {}, { timeout: 20_000 });
  await press('OK');
  expect(await screen.findByRole('button', { name: 'Mark done: A ride' })).toBeTruthy();
}, 60_000);
