.ready-by {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 12px;
  color: var(--brand-text);
}
.ready-by time {
  font: 2.25rem/1.1 var(--serif);
}
.timeline {
  margin: 0;
  list-style: none;
}
.timeline-row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.timeline-row span.small {
  display: block;
}
.timeline-time {
  flex: 0 0 5.75rem;
}
.timeline-label {
  flex: 1;
  min-width: 0;
}
