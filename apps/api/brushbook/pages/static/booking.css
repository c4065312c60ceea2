/* Layout */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}
.section-header {
  min-height: 32px;
}
.section-subheader {
  margin-top: 12px;
}
.section-hint {
  display: inline-block;
  font:
    0.8125rem 'DM Sans',
    system-ui,
    sans-serif;
}
.section-title {
  margin-right: 4px;
}
.section-link {
  flex: none;
  margin-block: -12px;
  padding-block: 12px;
  font-size: 0.8125rem;
  text-decoration: none;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.button-row > * {
  flex: 1 1 8rem;
}
.footer-summary {
  display: grid;
}
.footer-summary + .button {
  flex: none;
  padding-inline: 20px;
}
.card + .note,
form + .note {
  margin-top: 4px;
}

/* First step */
.hero {
  padding-block: 28px;
  border-radius: 0 0 28px 28px;
  text-align: center;
}
.hero > .container {
  display: grid;
  justify-items: center;
  gap: 8px;
}
.hero h1,
.hero-tagline,
.empty-month {
  text-wrap: balance;
}
.hero-tagline {
  color: var(--on-brand-muted);
  font-size: 0.875rem;
}
.service {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 4px 12px;
}
.service > .choice-input {
  border-radius: 50%;
}
.service-text > * {
  display: block;
}
.service-description {
  grid-column: 2;
}
.inquiry-prompt > .button {
  margin-top: 6px;
}
.policy {
  display: grid;
  gap: 2px;
  font-size: 0.875rem;
}

/* Summary */
.fact {
  display: flex;
  align-items: center;
  gap: 12px;
}
.fact-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  font-size: 16px;
}
.fact-text {
  flex: 1;
}
.fact > .button {
  margin-right: -8px;
  padding-inline: 8px;
}
.list > .disclosure {
  padding-block: 0;
}
.disclosure > summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.disclosure > summary::-webkit-details-marker {
  display: none;
}
.disclosure[open] > summary > .icon {
  transform: rotate(180deg);
}
.disclosure > .policy {
  padding-bottom: 14px;
}

/* Time picker */
.card.month {
  padding: 8px 8px 12px;
}
.month-header {
  display: flex;
  align-items: center;
  padding-left: 12px;
}
.month-header > h2 {
  flex: 1;
}
.month-button,
.day {
  display: grid;
  place-items: center;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
}
.month-button {
  width: 44px;
  height: 44px;
  color: var(--brand-text);
  cursor: pointer;
}
.month-button:disabled {
  opacity: 0.3;
  cursor: default;
}
.month-grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  place-items: center;
  overflow-wrap: normal;
}
.weekday {
  padding-block: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.day {
  width: min(100%, 44px);
  aspect-ratio: 1;
  /* The transparent border separates adjacent days without shrinking their touch targets. */
  border: 1.5px solid transparent;
  background-clip: padding-box;
  color: var(--text-disabled);
}
.day-today {
  box-shadow: inset 0 0 0 1px var(--border-strong);
}
.day-open {
  background-color: var(--brand-soft);
  color: var(--brand-text);
  font-weight: 600;
  cursor: pointer;
}
.day-open[aria-pressed='true'] {
  background-color: var(--brand-text);
  color: var(--surface);
}
.day-heading {
  flex-wrap: wrap;
  align-items: baseline;
  row-gap: 0;
}
.period {
  margin-bottom: 8px;
}
.time-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: 8px;
}
.time-option {
  position: relative;
}
.time-option > input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.time-option > span {
  display: grid;
  place-items: center;
  height: 100%;
  min-height: 44px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  text-align: center;
}
.time-option > :checked + span {
  border: 2px solid var(--brand-text);
  background: var(--brand-soft);
  color: var(--brand-text);
  font-weight: 600;
}
.time-option > :focus-visible + span {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}
.day-open:active,
.month-button:enabled:active,
.time-option:active,
.service:active,
.disclosure > summary:active {
  opacity: 0.75;
}
.empty-month {
  text-align: center;
}

@media (hover: hover) {
  .day-open:hover {
    filter: brightness(0.95);
  }
  .time-option:hover > span {
    border-color: var(--brand-text);
  }
}
@media (min-width: 900px) {
  .wide {
    --container-width: 960px;
  }
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    gap: 32px;
  }
  .columns-even {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  }
  .columns-summary-first > .card {
    order: 1;
  }
  .hero {
    padding-block: 56px;
    border-radius: 0;
  }
  .hero h1 {
    font-size: 2.75rem;
  }
  .hero-tagline {
    font-size: 1rem;
  }
  .card.month {
    padding: 12px 16px 20px;
  }
  .month-grid {
    row-gap: 8px;
  }
  .wide .content {
    flex: 1;
  }
  .wide .sticky-footer {
    margin-bottom: 0;
    border-top: 1px solid var(--border);
    background: var(--surface);
  }
  .wide .sticky-footer .button {
    flex: none;
    min-width: 240px;
    margin-left: auto;
  }
}
