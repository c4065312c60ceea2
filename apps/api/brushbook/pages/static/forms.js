// Sends a form that contains a retry alert in the background, so that a network failure leaves it on screen.
const TIMEOUT_MS = 15000

function showAlert(alert) {
  alert?.scrollIntoView({ block: 'center' })
  alert?.focus({ preventScroll: true })
}

async function sendForm(form, submitter) {
  const body = new URLSearchParams(new FormData(form))
  if (submitter?.name) body.append(submitter.name, submitter.value)
  const controller = new AbortController()
  setTimeout(() => controller.abort(), TIMEOUT_MS)
  const response = await fetch(submitter?.getAttribute('formaction') ?? form.action, {
    method: 'POST',
    body,
    headers: { 'X-Requested-With': 'fetch' },
    signal: controller.signal,
  })
  if (response.status >= 500 || response.status === 429) {
    throw new Error(`The server answered status=${response.status}`)
  }
  if (response.status === 204) {
    location.assign(response.headers.get('Location'))
    return
  }
  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  document.title = page.title
  document.body.replaceWith(page.body)
  scrollTo(0, 0)
  showAlert(document.querySelector('[aria-invalid], .content > [role=alert]'))
}

document.addEventListener('submit', async (event) => {
  const { target: form, submitter } = event
  const retryAlert = form.querySelector('[data-retry-alert]')
  if (!retryAlert) return
  event.preventDefault()
  if (form.hasAttribute('aria-busy')) return

  retryAlert.hidden = true
  form.setAttribute('aria-busy', 'true')
  submitter?.classList.add('button-busy')
  try {
    await sendForm(form, submitter)
  } catch {
    retryAlert.hidden = false
    showAlert(retryAlert.firstElementChild)
  } finally {
    form.removeAttribute('aria-busy')
    submitter?.classList.remove('button-busy')
  }
})
