"""The dev server: test doubles, dev-only routes and the demo business. Production never imports it."""
