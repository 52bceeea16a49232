.calendar {
  table-layout: fixed;
}

.calendar thead th {
  padding-inline: 0;
  text-align: center;
}

.calendar td {
  height: 1px;
  padding: 0;
  border-top: var(--outline);
}

.calendar td + td {
  border-left: var(--outline);
}

.calendar-day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 100%;
  height: 100%;
  min-height: 104px;
  padding: 6px;
  outline-offset: -2px;
  font-size: 0.75rem;
}

.calendar-day:hover {
  background: var(--surface-raised);
}

.calendar-day[aria-pressed='true'] {
  background: var(--accent-subtle);
}

.calendar-day-number {
  display: grid;
  place-content: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 700;
}

.calendar-day[aria-current='date'] .calendar-day-number {
  background: var(--accent-fill);
  color: var(--on-accent-fill);
}

.calendar-calls {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px;
}

.calendar-ship {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.calendar-legend {
  gap: 4px 16px;
}

@media (width >= 1160px) {
  .calendar-calls {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
    width: 100%;
    padding: 0 0 0 2px;
  }
}

@media (width < 1160px) {
  .calendar-day {
    align-items: center;
    min-height: 60px;
    padding: 4px 0;
  }

  .calendar-calls {
    justify-content: center;
    gap: 3px;
  }
}
