.totals {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.totals-rows {
  padding: 16px;
}
.totals .summary-row-total {
  margin-top: 4px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
.totals-headline {
  display: grid;
  gap: 4px;
  padding: 14px 16px;
  background: var(--accent-soft);
}
.totals-headline .row {
  flex-wrap: wrap;
}
.totals-amount {
  color: var(--brand-text);
  font: 400 1.75rem/1.15 var(--serif);
}
.facts {
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}
.facts .summary-row > :first-child {
  flex: none;
  color: var(--text-secondary);
}
.facts .summary-row > :last-child {
  flex: 1;
  text-align: right;
}
.parties {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.decline > summary {
  display: flex;
  list-style: none;
}
.decline > summary::-webkit-details-marker {
  display: none;
}
#accept {
  display: contents;
}
@media (min-width: 720px) {
  .totals-rows,
  .totals-headline {
    padding-inline: 20px;
  }
}
