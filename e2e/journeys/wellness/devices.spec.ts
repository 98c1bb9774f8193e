import { dayOf, lastDays, wellnessEdit } from '@home-safety/domain';
import { expect, type Phone, test } from '../../support';

async function answerConsent(phone: Phone, button: string, answer: 'Allow' | 'Deny') {
  const opening = phone.page.waitForEvent('popup');
  await phone.tap(button);
  await (await opening).getByRole('button', { name: answer }).click();
}

test('a stand-in device connects, and its points show in Trends beside typed ones', async ({
  openPhone,
  member,
  database,
}) => {
  const days = lastDays(dayOf(Date.now()), 90);
  await member.save(
    days.map((day, index) => wellnessEdit(day, null, { steps: 1000 + index, mood: 3 + (index % 3) })),
  );
  const phone = await openPhone({
    account: member,
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const withings = phone.role('group', 'Withings');
  await phone.tap('Trends');
  await expect(phone.text('1,089 steps, from your check-in')).toBeVisible();
  await phone.tap(/^Devices/);

  await answerConsent(phone, 'Connect Withings', 'Deny');
  await expect(withings).toContainText('Withings was not connected');
  await answerConsent(phone, 'Connect Withings', 'Allow');
  await expect(withings).toContainText('Last updated just now');
  await phone.audit('devices-connected');

  await phone.tap('Back');
  await expect(phone.text(/steps, from Withings$/)).toHaveCount(6);
  await expect(phone.text(/steps, from your check-in$/)).toHaveCount(7);
  const chart = phone.role('img', /^Chart/);
  await expect(chart.locator('svg rect')).toHaveCount(6);
  await expect(chart.locator('svg circle')).toHaveCount(1);
  await phone.audit('trends-steps');
  await phone.press(phone.role('radio', 'Mood'));
  await phone.audit('trends-mood');
  await phone.press(phone.role('radio', 'Blood pressure'));
  await phone.press(phone.role('radio', '30 days'));
  await expect(phone.text('Readings on 27 of the last 30 days')).toBeVisible();
  await phone.audit('trends-pressure');
  await phone.press(phone.role('radio', 'Weight'));
  await phone.press(phone.role('radio', '90 days'));
  await expect(phone.text(/pounds, from Withings$/)).toHaveCount(80);
  await expect(chart.locator('svg rect')).toHaveCount(80);

  await test.step('an expired link offers Reconnect, and still shows offline', async () => {
    await database.collection('deviceLinks').updateOne({ owner: member.id }, { $set: { status: 'expired' } });
    await phone.tap(/^Devices/);
    await expect(withings).toContainText('Connection ended');
    await phone.goOffline();
    await phone.restart();
    await phone.tap('Trends');
    await expect(phone.text(/steps, from Withings$/)).toHaveCount(6);
    await phone.tap(/^Devices/);
    await expect(phone.button('Try again')).toBeVisible();
    await phone.audit('devices-offline');
    await phone.goOnline();
    await answerConsent(phone, 'Reconnect Withings', 'Allow');
    await expect(withings).toContainText('Withings is connected');
  });

  await phone.tap('Disconnect Withings');
  await phone.tap('Disconnect');
  await expect(withings).toContainText('Not connected');
  await phone.tap('Back');
  await expect(phone.text(/steps, from Withings$/)).toHaveCount(6);
});
