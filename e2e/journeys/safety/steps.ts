import { answerQuestion, checkIdToOpen, questionsOfRoom } from '@home-safety/domain';
import { SafetyDevice } from '@home-safety/domain/src/samples/safetyDevice';
import { jpegWithLocation } from '../../../backend/test/support/photos';
import { expect, type Phone } from '../../support';

export const BAR = 'Have a grab bar put in the tub or shower';
export const MAT = 'Put a non-slip mat in the tub or shower';
export const OUTLETS = 'Have the outlets near water protected';
export const THREE_HAZARDS = { 'no-bath-grab-bar': 'yes', 'slick-tub': 'yes', 'no-gfci': 'yes' };

const LABELS = { yes: 'Yes', no: 'No', unsure: 'Not sure' };

/** A finished check, for `member.save`. Questions that `answers` leaves out get No. */
export function checkEdits(roomId, answers = {}, now = Date.now() - 60_000) {
  const device = new SafetyDevice('test');
  const checkId = checkIdToOpen([], roomId, now);
  return questionsOfRoom(roomId).flatMap((question) => {
    const edits = answerQuestion(
      device.records,
      { checkId, question, value: answers[question.id] ?? 'no' },
      now,
    );
    device.save(edits, now);
    return edits;
  });
}

/** Answers the wizard's questions, one press each. Those that `answers` leaves out get No. */
export async function answerAll(phone: Phone, roomId, answers = {}, { from = 0, to = Infinity } = {}) {
  for (const { id, ask } of questionsOfRoom(roomId).slice(from, to)) {
    await phone.heading(ask).waitFor();
    await phone.button(new RegExp(`^${LABELS[answers[id] ?? 'no']}(,|$)`)).press('Enter');
  }
}

export const openFixes = (phone: Phone) => phone.page.getByTestId('open-fix').filter({ visible: true });

/** The open fixes from the top of the screen down, each with its number. */
export async function expectPlan(phone: Phone, titles) {
  const shown = () =>
    openFixes(phone).evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) =>
          card.innerText
            .split('\n')
            .slice(0, 3)
            .filter((line) => /\w/.test(line))
            .slice(0, 2)
            .join(' '),
        ),
    );
  await expect.poll(shown).toEqual(titles.map((title, index) => `${index + 1} ${title}`));
}

export async function choosePhoto(phone: Phone, { button = 'Choose a photo', file = undefined } = {}) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  const buffer = await jpegWithLocation(2400, 3200);
  await (await chooser).setFiles(file ?? { name: 'room.jpg', mimeType: 'image/jpeg', buffer });
}
