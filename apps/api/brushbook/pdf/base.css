/* A character that these fonts lack falls back to the system's Noto fonts. */
@font-face {
  font-family: Text;
  src: url('../pages/static/fonts/dm-sans-400-latin.woff2');
}
@font-face {
  font-family: Text;
  font-weight: 600;
  src: url('../pages/static/fonts/dm-sans-600-latin.woff2');
}
@font-face {
  font-family: TextExtended;
  src: url('../pages/static/fonts/dm-sans-400-extended.woff2');
}
@font-face {
  font-family: TextExtended;
  font-weight: 600;
  src: url('../pages/static/fonts/dm-sans-600-extended.woff2');
}
@font-face {
  font-family: Title;
  src: url('../pages/static/fonts/fraunces-400-latin.woff2');
}
@font-face {
  font-family: TitleExtended;
  src: url('../pages/static/fonts/fraunces-400-extended.woff2');
}
@font-face {
  font-family: Title;
  font-style: italic;
  src: url('../pages/static/fonts/fraunces-400-italic-latin.woff2');
}

@page {
  margin: 18mm 18mm 22mm;
  color: #6c5f61;
  font:
    8pt Text,
    TextExtended,
    'Noto Sans',
    sans-serif;
  @bottom-left {
    content: string(footer);
  }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    white-space: nowrap;
  }
}
body {
  margin: 0;
  color: #2b2023;
  font:
    9.5pt/1.45 Text,
    TextExtended,
    'Noto Sans',
    sans-serif;
  overflow-wrap: break-word;
}
.footer-text {
  string-set: footer attr(data-text);
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1,
h2,
.serif {
  font-family: Title, TitleExtended, 'Noto Serif', serif;
  font-weight: 400;
}
h1 {
  font-size: 24pt;
  line-height: 1.2;
}
h2 {
  margin: 16pt 0 6pt;
  font-size: 13pt;
  break-after: avoid;
}
strong,
th {
  font-weight: 600;
}
table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}
td,
th {
  padding: 0;
  text-align: left;
  vertical-align: top;
}
tr {
  break-inside: avoid;
}
.masthead {
  margin-bottom: 20pt;
  padding: 14pt 18pt;
  border-radius: 10pt;
}
.masthead td {
  vertical-align: middle;
}
.masthead-name {
  font-size: 16pt;
  line-height: 1.25;
}
.masthead-logo {
  width: 46pt;
}
.masthead-logo img {
  display: block;
  width: 36pt;
  height: 36pt;
  border-radius: 8pt;
  background: #fff;
  object-fit: contain;
}
.overline {
  margin-bottom: 3pt;
  color: #6c5f61;
  font-size: 7.5pt;
  font-weight: 600;
  text-transform: uppercase;
  break-after: avoid;
}
.muted {
  color: #6c5f61;
}
.prose {
  white-space: pre-line;
}
.number {
  text-align: right;
}
.section {
  margin-top: 18pt;
}
.panel {
  margin-top: 18pt;
  padding: 12pt 14pt;
  border-radius: 8pt;
  background: #faf7f2;
}
.ruled th {
  padding: 0 0 5pt;
  border-bottom: 1pt solid #2b2023;
  color: #6c5f61;
  font-size: 7.5pt;
  text-transform: uppercase;
}
.ruled td {
  padding: 7pt 0;
  border-bottom: 0.5pt solid #e9e2d8;
}
