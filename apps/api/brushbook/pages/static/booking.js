// Repeats the chosen time in the footer.
document.addEventListener('change', ({ target }) => {
  const summary = document.querySelector('[data-time-summary]')
  if (summary && target.dataset.summary) summary.textContent = target.dataset.summary
})
