.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  border-radius: var(--radius-control);
  transition:
    background-color 0.12s,
    filter 0.12s;
}

.button {
  padding: 8px 16px;
  border: 1px solid transparent;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button[data-variant='primary'] {
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.button[data-variant='secondary'] {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.button[data-variant='tinted'] {
  background: var(--accent-subtle);
  color: var(--accent);
}

.button[data-variant='plain'] {
  padding-inline: 8px;
  color: var(--accent);
}

.button[data-variant='danger'] {
  background: var(--danger-subtle);
  color: var(--danger);
}

.button:hover:not(:disabled) {
  border-color: color-mix(in srgb, currentColor 40%, transparent);
}

.icon-button {
  flex: none;
  width: var(--control-height);
  color: var(--text-muted);
}

.icon-button:hover:not(:disabled) {
  background: var(--surface-raised);
  color: var(--text);
}

:is(.button, .icon-button):active {
  filter: brightness(0.88);
}

:is(.button, .icon-button):disabled {
  opacity: 0.45;
  cursor: default;
}

.control {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 9px 12px;
  border: 1px solid color-mix(in srgb, var(--text-muted) 45%, var(--border));
  border-radius: var(--radius-control);
  background: var(--surface);
  /* iOS zooms in on a control with smaller text. */
  font-size: 1rem;
}

.control:not(textarea) {
  height: var(--control-height);
}

.control::placeholder {
  color: var(--text-muted);
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.control[type='color'] {
  padding: 6px 8px;
}

textarea.control {
  display: block;
  resize: vertical;
}

.form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}

.form > * {
  grid-column: 1 / -1;
}

@media (width >= 520px) {
  .form > [data-half-width='true'] {
    grid-column: auto;
  }
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.field-label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field-label label {
  font-weight: 600;
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.search-field {
  position: relative;
  flex: 0 1 280px;
}

.search-field svg {
  position: absolute;
  top: 13px;
  left: 12px;
  color: var(--text-muted);
}

.search-field .control {
  padding-left: 38px;
}

.choices {
  display: flex;
}

.choices label {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 0 16px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}

.choices label:hover {
  color: var(--text);
}

.choices input,
.file-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

:is(.choices label, .file-picker):has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.segments {
  padding: 3px;
  border-radius: var(--radius-card);
  background: var(--surface-raised);
}

.segments label {
  flex: 1 1 auto;
  min-height: 38px;
  border-radius: 9px;
}

.chips {
  flex-wrap: wrap;
  gap: 8px;
}

.chips label {
  min-height: 40px;
  border: var(--outline);
  border-radius: 999px;
  background: var(--surface);
}

.choices label[data-selected='true'] {
  border-color: transparent;
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.stepper {
  display: flex;
  align-items: center;
  border-radius: var(--radius-control);
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
  font-size: 0.875rem;
  font-weight: 600;
}

.stepper span {
  flex: 1;
  min-width: 88px;
  text-align: center;
}

.file-picker {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  min-height: 148px;
  padding: 16px;
  border: 1.5px dashed color-mix(in srgb, var(--text-muted) 55%, var(--border));
  border-radius: var(--radius-card);
  background: var(--surface);
  overflow-wrap: anywhere;
  text-align: center;
}

.file-picker svg {
  margin-bottom: 4px;
  color: var(--accent);
}

.file-picker:hover,
.file-picker[data-active='true'] {
  border-color: var(--accent);
}

.progress {
  position: relative;
  height: 10px;
  border-radius: 999px;
  background: var(--surface-raised);
}

.progress-fill {
  height: 100%;
  border-radius: inherit;
  background: var(--accent-fill);
}

@media (width < 520px) {
  .search-field {
    flex: 1 1 100%;
  }

  .segments label {
    padding-inline: 10px;
    font-size: 0.8125rem;
    line-height: 1.2;
  }

  :is(.page-header > .row, .toolbar, .hero-text .row) > * {
    flex-grow: 1;
  }

  .page-header > .row {
    width: 100%;
  }
}

strong.field-label {
  font-weight: 600;
}
