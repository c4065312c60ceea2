"""The child process of `process.PdfProcess`. It reads pickled HTML strings and writes a pickled PDF for each."""

import pickle
import signal
import sys
from pathlib import Path

from weasyprint import CSS, HTML
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import URLFetcher

STYLESHEET_PATH = Path(__file__).parent / "base.css"
WARM_UP_HTML = "<h1>Brushbook</h1><p>Brushbook</p>"


def convert_until_input_ends() -> None:
    font_config = FontConfiguration()
    stylesheet = CSS(
        filename=STYLESHEET_PATH, url_fetcher=URLFetcher(allowed_protocols=["file"]), font_config=font_config
    )

    def convert_html(html: str) -> bytes:
        """Only `data:` URLs are loaded: no file and no network address."""
        document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols=["data"]))
        content: bytes = document.write_pdf(stylesheets=[stylesheet], font_config=font_config)
        return content

    convert_html(WARM_UP_HTML)
    while True:
        try:
            html = pickle.load(sys.stdin.buffer)
        except EOFError:
            return
        pickle.dump(convert_html(html), sys.stdout.buffer)
        sys.stdout.buffer.flush()


if __name__ == "__main__":
    # A terminal sends SIGINT to the whole process group. This process ends when its parent does.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    convert_until_input_ends()
