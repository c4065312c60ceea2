/* The strip on the booking page */
.hero.hero-with-strip {
  padding-bottom: 80px;
  border-radius: 0;
}
.strip {
  display: flex;
  gap: 8px;
  margin-top: -60px;
  padding-inline: 20px;
  overflow-x: auto;
  scrollbar-width: none;
}
/* Auto margins centre a short strip and collapse when it scrolls. */
.strip > :first-child {
  margin-left: auto;
}
.strip > :last-child {
  margin-right: auto;
}
.strip-look {
  flex: none;
  width: 110px;
  height: 152px;
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface-muted);
  outline-offset: -2px;
}
.strip-more {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  border: 1px solid var(--border);
  background: var(--surface);
  font-size: 0.8125rem;
  text-decoration: none;
}
.strip img,
.gallery img,
.comparison img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The gallery */
.filters {
  display: flex;
  gap: 8px;
  margin-inline: -20px;
  padding: 4px 20px;
  overflow-x: auto;
  scrollbar-width: none;
}
.filters a {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding-inline: 18px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 400;
  text-decoration: none;
}
.filters [aria-current] {
  border-color: var(--brand-border);
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}
.gallery {
  display: grid;
  grid-auto-flow: dense;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 10px;
  padding: 0;
  list-style: none;
}
.gallery a {
  display: grid;
  gap: 6px;
  color: inherit;
  font-size: 0.875rem;
  font-weight: 400;
  text-decoration: none;
}
.gallery-images {
  display: flex;
  gap: 2px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface-muted);
  aspect-ratio: 4 / 5;
}
.gallery-pair {
  grid-column: span 2;
}
.gallery-pair .gallery-images {
  aspect-ratio: 8.2 / 5;
}
.gallery-caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.side {
  position: relative;
  flex: 1;
  min-width: 0;
}
.side::after {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  content: attr(data-label);
}

/* The lightbox */
.lightbox {
  --container-width: 1100px;
  background: var(--text);
  color: var(--surface);
}
.lightbox :focus-visible {
  outline-color: var(--surface);
}
.lightbox .content {
  flex: 1;
  padding-block: 0 max(12px, env(safe-area-inset-bottom));
}
.lightbox-count {
  flex: 1;
  font-size: 0.875rem;
  text-align: center;
}
.lightbox-stage {
  position: relative;
  flex: 1;
  min-height: 50vh;
  margin-inline: -20px;
}
/* Container units need a definite height, which a flex item does not have. */
.lightbox-frame {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  container-type: size;
}
.lightbox-frame > img {
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
}
.lightbox-details {
  display: grid;
  flex: 1;
  justify-items: start;
  gap: 2px;
}
.lightbox-details h1 {
  font-size: 1.375rem;
}
.lightbox-details .overline {
  color: var(--accent);
}
.lightbox-details a {
  padding-block: 13px;
  color: inherit;
  font-weight: 400;
}

/* A pair: side by side, until portfolio.js makes it a slider */
.comparison {
  position: relative;
  display: flex;
  gap: 2px;
  width: 100cqw;
  height: min(100cqh, 66cqw);
}
.comparison-slider {
  width: min(100cqw, 80cqh);
  height: min(100cqh, 125cqw);
  touch-action: pan-y pinch-zoom;
}
.comparison-slider > .side,
.comparison-slider > input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.comparison-slider > input {
  opacity: 0;
  cursor: ew-resize;
}
.comparison-slider > [data-label='After'] {
  clip-path: inset(0 0 0 var(--position));
}
.comparison-slider > [data-label='After']::after {
  right: 8px;
  left: auto;
}
.comparison-handle {
  display: none;
}
.comparison-slider::after,
.comparison-slider > .comparison-handle {
  position: absolute;
  top: 50%;
  left: var(--position);
  background: var(--surface);
  transform: translate(-50%, -50%);
  pointer-events: none;
}
.comparison-slider::after {
  width: 2px;
  height: 100%;
  content: '';
}
.comparison-slider > .comparison-handle {
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--text);
  font-size: 13px;
}
.comparison-slider > :focus-visible + .comparison-handle {
  outline: 3px solid var(--text);
}
.lightbox .main {
  overflow-x: clip;
}

@media (min-width: 900px) {
  .gallery-page {
    --container-width: 960px;
  }
  .hero.hero-with-strip {
    padding-bottom: 120px;
  }
  .strip {
    gap: 12px;
    margin-top: -84px;
    scrollbar-width: thin;
  }
  .strip-look {
    width: 144px;
    height: 196px;
  }
  .gallery {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
}
