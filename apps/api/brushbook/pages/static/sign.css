/* Contracts, forms and the one link. */
.clause {
  display: flex;
  gap: 12px;
}
.clause > div {
  flex: 1;
  min-width: 0;
}
.clause-number {
  flex: none;
  min-width: 16px;
  color: var(--brand-text);
  font: 500 1.125rem/1.2 var(--serif);
}
.clause h2 {
  margin-bottom: 2px;
  font: inherit;
  font-weight: 600;
  letter-spacing: 0;
}
.clause p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.clause strong {
  color: var(--text);
}
.signature,
.signature-form .input {
  color: var(--brand-text);
  font: italic 1.625rem/1.2 var(--serif);
}
.signature-form .choice {
  font-size: 0.875rem;
}
.short-answer textarea.input {
  min-height: 76px;
}
.field > .card.options {
  margin-top: 6px;
  padding-block: 4px;
  border-radius: 12px;
}
.options > * + * {
  border-top: 1px solid var(--border);
}
.deposit {
  text-align: center;
}
.deposit-amount {
  color: var(--brand-text);
  font: 400 2.5rem/1.1 var(--serif);
  letter-spacing: -0.8px;
}
.step-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  font-size: 13px;
}
.step-label {
  flex: 1;
}
