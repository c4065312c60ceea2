"""A fake of the parts of Stripe that the server uses. The real gateway and library call it over loopback."""
