/** Speaks through the live region in public/index.html. A new node makes a repeated message count. */
export function announce(message: string): void {
  // The words go in a label, so that finding text in the page does not meet them twice.
  const line = document.createElement('div');
  line.role = 'img';
  line.ariaLabel = message;
  document.getElementById('announcer')?.replaceChildren(line);
}
