import { CONTROLS, isDisabled, isShown, mainScroller, nameOf, scrolls, shown } from './view';

const SMALLEST_TARGET = 56;

export function smallTargets(root: Element): string[] {
  return shown(root, CONTROLS).flatMap((control) => {
    const isLinkInSentence = control.matches('a') && getComputedStyle(control).display === 'inline';
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    if (isLinkInSentence || Math.min(width, height) >= SMALLEST_TARGET - 0.5) return [];
    return [`target size: ${nameOf(control)} is ${Math.round(width)} by ${Math.round(height)} pt`];
  });
}

export function outOfKeyboardReach(root: Element): string[] {
  const skipped = shown(root, CONTROLS).filter(
    (control) => !isDisabled(control) && !control.closest('[aria-hidden=true]') && !isTabStop(control),
  );
  const roleless = [...root.querySelectorAll('*')].filter(
    (element) =>
      looksTappable(element) &&
      !looksTappable(element.parentElement ?? root) &&
      !element.closest(`${CONTROLS}, label, [aria-hidden=true]`) &&
      isShown(element),
  );
  return [
    ...skipped.map((control) => `keyboard: Tab does not reach ${nameOf(control)}`),
    ...roleless.map((element) => `keyboard: ${nameOf(element)} can be tapped but has no role`),
  ];
}

const looksTappable = (element: Element): boolean => getComputedStyle(element).cursor === 'pointer';

/** The radios of one group may share a stop. */
function isTabStop(control: HTMLElement): boolean {
  return (
    control.tabIndex >= 0 || Boolean(control.closest('[role=radiogroup]')?.querySelector('[tabindex="0"]'))
  );
}

export function sidewaysScroll(root: Element): string[] {
  const page = document.documentElement;
  const panes = [...root.querySelectorAll(':not(input, textarea, select)')];
  return [page, ...panes]
    .filter(
      (pane) => pane.scrollWidth > pane.clientWidth + 1 && (pane === page || scrolls(pane, 'overflowX')),
    )
    .map((pane) => `sideways scroll: ${nameOf(pane)} is ${pane.scrollWidth - pane.clientWidth} pt too wide`);
}

/** At large text, fixed bars can leave no room for the content between them. */
export function crampedContent(): string[] {
  const height = mainScroller()?.clientHeight ?? innerHeight;
  return height < innerHeight / 3 ? [`no room: the scrolling part is only ${height} pt tall`] : [];
}
