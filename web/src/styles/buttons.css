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

@media (width < 520px) {
  .segments label {
    padding-inline: 10px;
    font-size: 0.8125rem;
    line-height: 1.2;
  }
}
