import { DAY_MS, fixOrderKind, HOUR_MS } from '@home-safety/domain';
import { safetySample } from '@home-safety/domain/src/samples/safety';
import { expect, test } from '../../support';
import { dragLastToTop, fingerOn } from './dragging';
import { BAR, checkEdits, expectPlan, MAT, openFixes, OUTLETS, THREE_HAZARDS } from './steps';

const named = (action, title) => `${action}: ${title}, Bathroom`;

test('Acceptance check 4: fix 3 is dragged to the top, and stays there after a restart', async ({
  openPhone,
  member,
}) => {
  await member.save(checkEdits('bathroom', THREE_HAZARDS));
  const phone = await openPhone({ account: member });
  await phone.tap('Action plan, 3 open fixes');
  await expectPlan(phone, [BAR, MAT, OUTLETS]);

  await dragLastToTop(phone, phone.page.mouse);
  await expectPlan(phone, [OUTLETS, BAR, MAT]);

  await phone.restart();
  await phone.tap(/^Action plan/);
  await expectPlan(phone, [OUTLETS, BAR, MAT]);
  await expect.poll(() => member.records(fixOrderKind)).toHaveLength(1);

  await test.step('Up and Down do the same, and the screen follows the card', async () => {
    const up = phone.button(named('Up', MAT));
    await up.hover();
    const { y } = await up.boundingBox();
    await phone.tap(up);
    await expectPlan(phone, [OUTLETS, MAT, BAR]);
    await expect.poll(async () => Math.abs((await up.boundingBox()).y - y)).toBeLessThan(4);
    await phone.tap(named('Down', OUTLETS));
    await phone.tap(named('Up', BAR));
    await expectPlan(phone, [MAT, BAR, OUTLETS]);
  });

  await test.step('a suggested order can be undone', async () => {
    await phone.tap('Suggest an order');
    await expectPlan(phone, [OUTLETS, MAT, BAR]);
    await phone.tap('Undo the suggested order');
    await expectPlan(phone, [MAT, BAR, OUTLETS]);
  });

  await test.step('a finger drags by the handle, and scrolls anywhere else', async () => {
    await phone.restart();
    await phone.tap(/^Action plan/);
    const finger = await fingerOn(phone);
    const title = openFixes(phone).getByText(MAT);
    await title.hover();
    const { x, y } = await title.boundingBox();
    await finger.move(x + 20, y + 10);
    await finger.down();
    await finger.move(x + 20, y - 200, { steps: 10 });
    await finger.up();
    await expect.poll(async () => (await title.boundingBox()).y).toBeLessThan(y - 100);
    await expectPlan(phone, [MAT, BAR, OUTLETS]);

    await dragLastToTop(phone, finger);
    await expectPlan(phone, [OUTLETS, MAT, BAR]);
    await expect(phone.button(named('Up', OUTLETS))).toBeDisabled();
  });
});

test("Acceptance check 5: Mark done lowers today's count on the history chart by one", async ({
  openPhone,
  member,
}) => {
  const now = Date.now();
  await member.save(checkEdits('bathroom', THREE_HAZARDS, now - 3 * DAY_MS));
  const phone = await openPhone({ account: member, now });
  await phone.tap('Action plan, 3 open fixes');
  await phone.tap('Safety history');
  await expect(phone.role('img', 'Open hazards by day. 3 fixes are open today.')).toBeVisible();
  await phone.tap('Back');

  const markDone = phone.button(named('Mark done', MAT));
  await markDone.hover();
  const below = await openFixes(phone).last().boundingBox();
  await markDone.dblclick({ delay: 60 });
  await expectPlan(phone, [BAR, OUTLETS]);
  expect((await openFixes(phone).last().boundingBox()).y).toBeCloseTo(below.y, -1);
  await phone.audit('plan-done');
  await phone.tap('Safety history');
  await expect(phone.role('img', /2 fixes are open today\. That is down from 3 on/)).toBeVisible();
  await expect(phone.text('You have finished 1 of 3 fixes.')).toBeVisible();
  await phone.audit('history');
  await phone.tap(/^Bathroom, .*, 3 hazards found, 1 fix done$/);
  await expect(phone.button(`${MAT}, Done today`)).toBeVisible();
  await phone.audit('past-check');

  await test.step('Undo outlasts a restart and restores the place', async () => {
    await phone.restart();
    await phone.tap('Action plan, 2 open fixes');
    await phone.tap(named('Undo', MAT));
    await expectPlan(phone, [BAR, MAT, OUTLETS]);
  });

  await test.step('Not needed can be undone for 24 hours, and no longer', async () => {
    await phone.tap(`${OUTLETS}, Bathroom, See the steps`);
    await expect(phone.text('1. Do not use those outlets for now.')).toBeVisible();
    await phone.audit('fix');
    await phone.tap(named('Not needed', OUTLETS));
    await phone.button(named('Undo', OUTLETS)).waitFor();
    await phone.tap('Back');
    await phone.tap('Finished fixes');
    await phone.advanceTo(now + 23 * HOUR_MS);
    await expect(phone.button(named('Undo', OUTLETS))).toBeVisible();
    await phone.audit('finished');
    await phone.advanceTo(now + 25 * HOUR_MS);
    await expect(phone.button(named('Undo', OUTLETS))).toBeHidden();
  });
});

test("A fix of one's own joins a long plan, and markup in it stays text on paper", async ({
  openPhone,
  accounts,
}) => {
  const member = await accounts.member('Ruth <b>Lee</b>');
  const title = '<img src=x onerror=alert(1)> Oil the gate & "latch"';
  const phone = await openPhone({ account: member });
  await phone.tap(/^Action plan/);
  await phone.tap('Safety history');
  await expect(phone.heading('No checks yet')).toBeVisible();
  await phone.audit('history-empty');
  await phone.tap('Back');
  await phone.tap('Finished fixes');
  await expect(phone.heading('Nothing finished yet')).toBeVisible();
  await phone.audit('finished-empty');
  await phone.tap('Back');

  await member.save(safetySample({ now: Date.now(), days: 200, seed: 1 }));
  await phone.resume();
  await expect(phone.button('Show the last one')).toBeVisible();
  await phone.tap('Add my own fix');
  await phone.tap('Add to my plan');
  await expect(phone.text('Type what needs fixing')).toBeVisible();
  await phone.audit('own-fix');
  await phone.field('What needs fixing?').fill(title);
  await phone.tap(phone.role('radio', 'Entry'));
  await phone.tap('Add to my plan');
  await expect(phone.text('Number 12 of 12 on your plan')).toBeVisible();
  await phone.tap('Move to the top');
  await expect(phone.text('Number 1 of 12 on your plan')).toBeVisible();
  await phone.tap('Back');
  await expect(openFixes(phone).first()).toContainText(title);

  await test.step('Up and Down carry a card past the edge of a page, which slides with it', async () => {
    const tenth = await openFixes(phone)
      .last()
      .getByRole('button', { name: /^Down/ })
      .getAttribute('aria-label');
    const card = openFixes(phone).filter({ has: phone.button(tenth) });
    await phone.tap(tenth);
    await expect(card.getByRole('img', { name: 'Number 11' })).toBeVisible();
    await expect(openFixes(phone)).toHaveCount(10);
    await phone.tap('Show the last one');
    await expect(openFixes(phone)).toHaveText([/^12/]);
    await phone.audit('plan-later-page');
    await phone.tap(openFixes(phone).getByRole('button', { name: /^Up/ }));
    await expect(openFixes(phone)).toHaveText([/^11/, /^12/]);
    await expect(card.getByRole('img', { name: 'Number 12' })).toBeVisible();
    await dragLastToTop(phone, phone.page.mouse);
    await expect(card.getByRole('img', { name: 'Number 11' })).toBeVisible();
    await phone.tap('Show the 10 before');
    await expect(openFixes(phone).first()).toContainText(title);
  });

  await phone.tap('Print or share the plan');
  await phone.audit('print');
  const paper = await phone.print();
  await expect(paper.locator('img, b')).toHaveCount(0);
  await expect(paper.locator('body')).toContainText(`For ${member.name}`);
  await expect(paper.locator('body')).toContainText(`1. ${title}`);
  await expect(paper.locator('body')).toContainText(/Where: Entry[^]*12\. /);

  await test.step('room by room, each fix stands once under its room, with its number', async () => {
    const roomOfEach = [...(await paper.innerText('body')).matchAll(/^Where: (.+)$/gm)].map(
      ([, room]) => room,
    );
    const expected = [...new Set(roomOfEach)].flatMap((room) => [
      room,
      ...roomOfEach.flatMap((other, index) => (other === room ? new RegExp(`^\\W*${index + 1}\\. `) : [])),
    ]);
    expect(roomOfEach).toHaveLength(12);
    await phone.tap(phone.role('radio', 'Room by room'));
    await expect((await phone.print()).locator('h2, h3')).toHaveText(expected);
  });

  await phone.tap('Back');
  await phone.tap('Safety history');
  await phone.tap(phone.role('radio', 'All'));
  await phone.audit('history-long');
});
