import { expect, test } from '..';

test('a phone restarts without a signal, and reaches the server again after', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member });
  const health = () =>
    phone.page.evaluate(() =>
      fetch('/health').then(
        (reply) => reply.status,
        () => 'unreachable',
      ),
    );

  await phone.goOffline();
  await phone.restart();
  await expect(phone.heading(/^Good /)).toBeVisible();
  expect([await phone.page.evaluate(() => navigator.onLine), await health()]).toEqual([false, 'unreachable']);

  await phone.goOnline();
  expect([await phone.page.evaluate(() => navigator.onLine), await health()]).toEqual([true, 200]);
});

test('a phone keeps its own time, and records what leaves the app', async ({ openPhone }) => {
  const phone = await openPhone({ now: '2030-03-01T08:00:00-05:00' });
  await phone.advanceTo('2030-03-02T21:00:00-05:00');
  await phone.restart();
  expect(await phone.page.evaluate(() => [new Date().getDate(), new Date().getHours()])).toEqual([2, 21]);

  await phone.page.evaluate(() => {
    location.href = 'tel:+12125550142';
    window.open('geo:40.7,-74');
    speechSynthesis.speak(new SpeechSynthesisUtterance('Hello'));
  });
  await expect
    .poll(() => phone.handed)
    .toMatchObject({ dialed: ['tel:+12125550142'], opened: ['geo:40.7,-74'], spoken: ['Hello'] });
});
