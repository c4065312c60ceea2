/* The brand variables (--brand, --brand-text, --on-brand and others) come from pages/palette.py. */
:root {
  --background: #faf7f2;
  --surface: #fff;
  --surface-muted: #f2ede5;
  --border: #e9e2d8;
  --border-strong: #948785;
  --text: #2b2023;
  --text-secondary: #6c5f61;
  --text-disabled: #7f7271;
  --accent: #d4af6a;
  --accent-soft: #f7eedb;
  --danger: #b3261e;
  --serif: Fraunces, Georgia, serif;
  --container-width: 600px;
}

/* Elements */
*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
  scroll-padding-block: 16px 112px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-tap-highlight-color: transparent;
}
h1 {
  font: 400 1.75rem/1.15 var(--serif);
  letter-spacing: -0.4px;
}
h2 {
  font: 500 1.125rem/1.33 var(--serif);
  letter-spacing: -0.1px;
}
h3 {
  font-size: inherit;
}
h3,
strong {
  font-weight: 600;
}
a {
  color: var(--brand-text);
  font-weight: 600;
  text-underline-offset: 3px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

/* Text */
.muted {
  color: var(--text-secondary);
  font-weight: 400;
}
.small {
  font-size: 0.8125rem;
}
.overline {
  color: var(--text-secondary);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}
.amount {
  font: 500 1.125rem/1.33 var(--serif);
  white-space: nowrap;
}
.prose {
  line-height: 1.5;
  white-space: pre-line;
}
.note {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}
.note,
.outcome,
.page-title > p {
  text-wrap: balance;
}
.note .icon {
  margin-right: 4px;
  vertical-align: -0.25em;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Layout */
.container {
  width: 100%;
  max-width: var(--container-width);
  margin-inline: auto;
  padding-inline: 20px;
}
.main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.content {
  flex: 1;
  padding-block: 20px 28px;
}
.content,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack-tight {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
/* The last child moves below the first when the first's longest word does not fit beside it. */
.row-wrap {
  flex: 1;
  flex-wrap: wrap;
  gap: 2px 12px;
  min-width: 0;
}
.row-wrap > :first-child {
  flex: 1 1 min-content;
  min-width: 0;
  overflow-wrap: break-word;
}
.centered .content {
  justify-content: center;
  padding-bottom: 18vh;
}
.page-title {
  display: grid;
  gap: 6px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 12px #521b290a;
}
.list {
  padding-block: 0;
  list-style: none;
}
.list > * {
  padding-block: 14px;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.sticky-footer {
  position: sticky;
  bottom: 0;
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.sticky-footer-content {
  display: flex;
  align-items: center;
  gap: 12px;
}
.sticky-footer-content > * {
  flex: 1 1 auto;
}
.sticky-footer-content:has(.button + .button) > * {
  padding-inline: 12px;
}

/* Header */
.header {
  background: var(--brand);
  color: var(--on-brand);
  box-shadow: 0 1px 0 var(--brand-border);
}
.header:has(.progress) {
  box-shadow: none;
}
.header :focus-visible {
  outline-color: var(--on-brand);
}
.header-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 60px;
}
.header-name {
  display: -webkit-box;
  flex: 1;
  margin-block: 6px;
  overflow: hidden;
  font: 400 1.125rem/1.2 var(--serif);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.header-detail {
  color: var(--on-brand-muted);
  font-size: 0.8125rem;
  white-space: nowrap;
}
.header-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: #aaa4;
  color: inherit;
}
.progress {
  display: flex;
  height: 4px;
  background: var(--border);
}
.progress > * {
  flex: 1;
}
.progress > .done {
  background: var(--accent);
}
.product-icon {
  border-radius: 9px;
}
.brand-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  overflow: hidden;
  border: 1px solid;
  border-radius: 50%;
  color: var(--on-brand-accent);
  font: italic 14px/1 var(--serif);
  white-space: nowrap;
}
.brand-mark-large {
  width: 56px;
  height: 56px;
  font-size: 21px;
}
.brand-logo {
  flex: none;
  width: auto;
  max-width: 96px;
  height: 36px;
  border-radius: 10px;
  background: var(--surface);
  object-fit: contain;
}
.brand-logo-large {
  max-width: 220px;
  height: 64px;
  border-radius: 16px;
}

/* Buttons */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: none;
  color: var(--brand-text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}
.button:active,
.header-button:active {
  opacity: 0.75;
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button-small {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
}
.button-primary {
  border-color: var(--brand-border);
  background: var(--brand);
  color: var(--on-brand);
}
.button-outline {
  border-color: #d3c6c3;
  background: var(--surface);
}
.button-tonal {
  background: var(--brand-soft);
}
.button-destructive {
  background: var(--danger);
  color: var(--surface);
}
.button-busy::before {
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

/* Fields */
.field {
  display: grid;
  gap: 6px;
}
.field-label {
  font-size: 0.8125rem;
  font-weight: 600;
}
.field-error {
  display: flex;
  gap: 4px;
  color: var(--danger);
  font-size: 0.8125rem;
}
.input {
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  appearance: none;
}
textarea.input {
  min-height: 104px;
  resize: vertical;
}
.input:focus {
  outline: 2px solid var(--brand-text);
  outline-offset: -1px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.choice-input {
  display: grid;
  flex: none;
  place-content: center;
  width: 24px;
  height: 24px;
  border: 1.5px solid var(--border-strong);
  border-radius: 8px;
  background: var(--surface);
  appearance: none;
  cursor: inherit;
}
.choice-input[type='radio'] {
  border-radius: 50%;
}
.choice-input:checked {
  border-color: var(--brand-text);
  background: var(--brand-text);
}
.choice-input:checked::after {
  width: 12px;
  height: 7px;
  border: solid var(--surface);
  border-width: 0 0 2px 2px;
  transform: translateY(-1.5px) rotate(-48deg);
  content: '';
}
.input[aria-invalid],
.choice-input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

/* Status */
.tone-success {
  background: #e3f2e8;
  color: #1f6b43;
}
.tone-warning {
  background: #fcf0d2;
  color: #7d5200;
}
.tone-danger {
  background: #fdeae6;
  color: var(--danger);
}
.tone-info {
  background: #e6edf6;
  color: #2f5480;
}
.tone-neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}
.tone-brand {
  background: var(--brand-soft);
  color: var(--brand-text);
}
.tone-accent {
  background: var(--accent-soft);
  color: var(--brand-text);
}
.badge {
  display: inline-block;
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  white-space: nowrap;
}
.alert {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  outline: 0;
  font-size: 0.875rem;
}
.outcome {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding-block: 12px 8px;
  text-align: center;
}
.outcome p {
  max-width: 42ch;
  line-height: 1.5;
}
.outcome-icon {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin-bottom: 6px;
  border-radius: 50%;
  font-size: 26px;
}
.summary-row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  font-size: 0.875rem;
}
.summary-row > :last-child {
  flex: none;
}
.summary-row-muted {
  color: var(--text-secondary);
}
.summary-row-total {
  font-size: inherit;
  font-weight: 600;
}
.summary-row-total > :last-child {
  font: 500 1.125rem/1.33 var(--serif);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }
}
@media (max-width: 719px) {
  .long-title {
    font-size: 1.375rem;
  }
}
@media (min-width: 720px) {
  h1 {
    font-size: 2.125rem;
  }
  .content {
    flex: none;
    padding-top: 40px;
  }
  .centered .content {
    flex: 1;
  }
  .card:not(.list) {
    padding: 20px;
  }
  .list {
    padding-inline: 20px;
  }
  .sticky-footer {
    margin-bottom: 24px;
    border-top: 0;
    background: var(--background);
  }
}
@media print {
  .sticky-footer,
  .button {
    display: none;
  }
}
