{% import "components.html" as ui %}
<section class="card stack-tight inquiry-prompt">
  <h2>Planning a wedding or a shoot?</h2>
  <p class="muted">Tell me the day and how many you are, and I’ll send a quote.</p>
  {{ ui.button("Ask about a date", href=selection.build_url("inquiry_page.show_form"), variant="outline", icon="calendar") }}
</section>
