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

.field-label label,
strong.field-label {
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

.file-picker > .icon-button {
  position: absolute;
  inset: 4px 4px auto auto;
}

.file-picker > svg {
  margin-bottom: 4px;
  color: var(--accent);
}

.file-picker:hover,
.file-picker[data-active='true'] {
  border-color: var(--accent);
}

@media (width < 520px) {
  .search-field {
    flex: 1 1 100%;
  }
}
