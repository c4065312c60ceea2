.options {
  min-width: 0;
  margin: 0;
}
.options > legend + .portion {
  border-top: 0;
}
.portion {
  min-height: 64px;
}
.portion-text {
  display: grid;
  flex: 1;
}
.portion-amount {
  color: var(--brand-text);
  font: 500 1.25rem/1.2 var(--serif);
}
.tips {
  padding: 0;
  border: 0;
}
.tips > legend {
  padding: 4px 0 12px;
}
.tip-options {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 8px;
}
.tip-option {
  position: relative;
  grid-column: span 2;
}
.tip-option:nth-last-child(-n + 2) {
  grid-column: span 3;
}
.tip-option:active {
  opacity: 0.75;
}
.tip-option > input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.tip-option > span {
  display: grid;
  place-content: center;
  height: 100%;
  min-height: 48px;
  padding: 8px 4px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  font-weight: 600;
  text-align: center;
}
.tip-option small {
  color: var(--text-secondary);
  font-weight: 400;
}
.tip-option > :checked + span {
  border-color: var(--brand-text);
  background: var(--brand-soft);
  box-shadow: inset 0 0 0 1px var(--brand-text);
  color: var(--brand-text);
}
.tip-option > :focus-visible + span {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}
.tip-amount {
  margin-top: 12px;
}
.tips:not(:has([value='other']:checked)) .tip-amount {
  display: none;
}
