import './font';
import { lowContrast } from './contrast';
import { crampedContent, outOfKeyboardReach, sidewaysScroll, smallTargets } from './layout';
import { brokenWords, clippedText, smallText } from './text';
import { frontLayer, mainScroller, shown, textRuns } from './view';

const tools = {
  faults(): string[] {
    const root = frontLayer();
    const runs = textRuns(root);
    return [
      ...smallText(root, runs),
      ...lowContrast(root, runs),
      ...clippedText(runs),
      ...brokenWords(runs),
      ...smallTargets(root),
      ...outOfKeyboardReach(root),
      ...sidewaysScroll(root),
      ...crampedContent(),
    ];
  },

  /** The heading of what is in front, or nothing while the app is still starting. */
  screenName: (): string | undefined => shown(frontLayer(), 'h1, h2, [role=heading]')[0]?.innerText,

  /** How much taller the window must be to show everything. */
  hiddenHeight(): number {
    const scroller = mainScroller() ?? document.documentElement;
    return scroller.scrollHeight - scroller.clientHeight;
  },

  /** Resolves when nothing has changed or moved for a few frames. */
  async settle(): Promise<void> {
    await document.fonts.ready;
    let calmFrames = 0;
    const observer = new MutationObserver(() => (calmFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (let frame = 0; frame < 90 && calmFrames < 4; frame++) {
      await new Promise(requestAnimationFrame);
      calmFrames = document.getAnimations().some(willEnd) ? 0 : calmFrames + 1;
    }
    observer.disconnect();
  },
};

const willEnd = (animation: Animation): boolean =>
  animation.playState === 'running' &&
  animation.effect?.getComputedTiming().endTime !== Infinity &&
  // The double-tap guard's timer is an animation of nothing.
  (animation.effect as KeyframeEffect).getKeyframes().length > 0;

declare global {
  interface Window {
    screenAudit: typeof tools;
  }
}
window.screenAudit = tools;
