.dialog {
  --gutter: clamp(16px, 5vw, 24px);
  width: 580px;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 24px);
  padding: 0;
  border: var(--outline);
  border-radius: 20px;
  background: var(--background);
  color: inherit;
  box-shadow: 0 24px 64px var(--shadow);
  overscroll-behavior: contain;
  /* Keeps a focused field and its label clear of the header. */
  scroll-padding-top: 104px;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.dialog[data-size='small'] {
  width: 440px;
}

.dialog[data-size='drawer'] {
  width: 300px;
  height: 100dvh;
  max-height: none;
  margin: 0;
  border-radius: 0;
}

.dialog-header {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 68px;
  padding: 12px 12px 4px var(--gutter);
  background: var(--background);
}

.dialog-header h2 {
  min-width: 0;
  font-size: 1.25rem;
  line-height: 1.3;
}

.dialog-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 4px var(--gutter) var(--gutter);
}

.dialog[data-size='drawer'] .dialog-body {
  padding-inline: 12px;
}

@media (width < 520px) {
  .dialog .row.end > .button {
    flex-grow: 1;
  }
}
