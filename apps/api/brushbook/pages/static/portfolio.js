// The lightbox: turns a side-by-side pair into a slider, and binds keys to the page's links.
const comparison = document.querySelector('.comparison')

if (comparison) {
  const slider = comparison.querySelector('input')
  const moveDivider = () => comparison.style.setProperty('--position', `${slider.value}%`)
  slider.hidden = false
  slider.addEventListener('input', moveDivider)
  comparison.addEventListener('pointermove', (event) => {
    if (event.buttons === 0) return
    // iOS moves a range input only by its thumb; this lets a drag start anywhere on the image.
    const { left, width } = comparison.getBoundingClientRect()
    slider.value = ((event.clientX - left) / width) * 100
    moveDivider()
  })
  comparison.classList.add('comparison-slider')
  moveDivider()
}

document.addEventListener('keydown', (event) => {
  const isSliderKey = event.target.matches('input') && event.key !== 'Escape'
  if (isSliderKey || event.altKey || event.metaKey) return
  const links = [...document.querySelectorAll('[data-key]')]
  links.find((link) => link.dataset.key === event.key)?.click()
})
