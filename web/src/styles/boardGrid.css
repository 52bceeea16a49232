.board-grid {
  min-width: 920px;
  table-layout: fixed;
}

.board-grid thead th {
  padding-inline: 10px;
}

.board-grid td,
.board-grid tbody th {
  padding: 0;
  border-top: var(--outline);
}

.board-grid tbody th {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
  text-align: center;
}

.board-grid td + td,
.board-grid th + td {
  border-left: var(--outline);
}

.board-grid input {
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 0;
  background: none;
  outline-offset: -2px;
  text-overflow: ellipsis;
}

.board-grid input[data-tone] {
  background: var(--tone-subtle);
  color: var(--tone);
  box-shadow: inset 0 -2px 0 var(--tone);
}

.board-grid .icon-button {
  display: flex;
  min-height: 38px;
}

.board-grid td.board-grid-issue {
  padding: 6px 10px 6px 54px;
  border: 0;
  background: var(--tone-subtle);
  color: var(--tone);
  font-size: 0.8125rem;
}
