.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 500;
}

.banner > svg {
  margin-top: 1px;
}

.banner a {
  color: inherit;
}

.banner ul {
  display: grid;
  gap: 2px;
  max-height: 220px;
  margin-top: 4px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.banner-action {
  margin: -12px -16px;
  padding: 12px 16px;
  font-weight: 700;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 16px;
  text-align: center;
}

.empty-state h2 {
  font-size: 1.25rem;
}

.empty-state p {
  max-width: 420px;
  margin-bottom: 8px;
  overflow-wrap: anywhere;
}

.empty-state-icon {
  display: grid;
  place-content: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 20px;
  background: var(--accent-subtle);
  color: var(--accent);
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

.skeleton > * {
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton-lines {
  width: 45%;
  height: 30px;
  border-top: 12px solid var(--surface-raised);
  border-bottom: 8px solid var(--surface-raised);
  border-radius: 4px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

.toast-region {
  position: fixed;
  z-index: 30;
  inset: auto 16px 24px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 18px;
  border-radius: var(--radius-card);
  background: var(--text);
  color: var(--background);
  box-shadow: 0 8px 32px var(--shadow);
  font-weight: 600;
}
