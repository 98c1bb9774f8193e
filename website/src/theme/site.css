* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    var(--body) / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: var(--title);
  font-weight: 800;
  line-height: 1.2;
}
h1:focus {
  outline: none;
}
h2 {
  font-size: var(--heading);
}
svg {
  flex: none;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 3px;
}

.site {
  container-type: inline-size;
  max-width: 36rem;
  margin: 0 auto;
  padding: var(--space-lg) var(--space-lg) var(--space-xxl);
}
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}
.close {
  gap: var(--space-sm);
}
.inline {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}
.spread {
  flex-wrap: wrap;
  justify-content: space-between;
}
.quiet {
  color: var(--quiet);
}
.address {
  display: inline-block;
}
.brand {
  min-height: var(--target);
  color: var(--brand);
  font-size: var(--heading);
  font-weight: 800;
  text-decoration: none;
}
.brand img {
  border-radius: var(--radius-input);
}

.card {
  padding: var(--space-xl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}

.points {
  padding-left: 1.1em;
}

.tone-brand {
  color: var(--brand);
  background: var(--brand-tint);
}
.tone-green {
  color: var(--green);
  background: var(--green-tint);
}
.tone-amber {
  color: var(--amber);
  background: var(--amber-tint);
}
.tone-red {
  color: var(--red);
  background: var(--red-tint);
}

.icon-square {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: var(--radius-input);
}
.tag {
  padding: 4px var(--space-lg);
  border-radius: var(--radius-card);
  font-weight: 700;
}
.notice {
  padding: var(--space-lg);
  border-radius: var(--radius-input);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  min-height: var(--target);
  padding: var(--space-md) var(--space-lg);
  border: 2px solid transparent;
  border-radius: var(--radius-button);
  font: inherit;
  font-size: var(--heading);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  text-decoration: underline;
}
.button:active {
  opacity: 0.8;
}
.button[aria-disabled='true'] {
  cursor: progress;
}
.primary {
  color: var(--on-brand);
  background: var(--brand);
}
.outline {
  color: var(--brand);
  background: var(--card);
  border-color: var(--edge);
}
.tinted {
  color: var(--brand);
  background: var(--brand-tint);
}
.danger {
  color: var(--on-danger);
  background: var(--danger);
  border-color: var(--red);
}

.label {
  font-weight: 700;
}
.error {
  color: var(--red);
  font-weight: 700;
}

.input {
  width: 100%;
  min-height: var(--target);
  padding: var(--space-md);
  border: 2px solid var(--edge);
  border-radius: var(--radius-input);
  background: var(--input);
  color: inherit;
  font: inherit;
}
.input:focus-visible {
  outline-offset: 0;
}
.input[aria-invalid='true'] {
  border-color: var(--red);
}

.check {
  cursor: pointer;
  font-weight: 700;
}
.check input {
  flex: none;
  width: var(--target);
  height: var(--target);
  border-radius: 2px;
  box-shadow: 0 0 0 2px var(--edge);
  accent-color: var(--brand);
}

/* At large text on a narrow screen, the words need the whole width. */
@container (max-width: 13em) {
  .card {
    padding: var(--space-md);
  }
  .button {
    padding-inline: var(--space-sm);
    font-size: var(--body);
  }
  .notice {
    padding: var(--space-sm);
  }
  .check {
    flex-direction: column;
    align-items: flex-start;
  }
  .points {
    padding: 0;
    list-style: none;
  }
  .icon-square,
  .brand img,
  .button svg,
  .notice svg {
    display: none;
  }
}
