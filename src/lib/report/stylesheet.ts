/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 45 } as const;

// Vertical spacing uses top margins only: a trailing bottom margin can add a blank last page.
export const REPORT_STYLESHEET = `
@page { size: A4; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
body {
  color: #111827;
  font: 9.5pt/1.4 -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}
bdi { white-space: pre-wrap; }
header { border-bottom: 2pt solid #6D28D9; padding-bottom: 8pt; }
h1 { font-size: 22pt; line-height: 1.2; }
h2 { font-size: 14pt; margin-top: 20pt; }
h3 { font-size: 11pt; }
article, .section-start { break-inside: avoid; }
article { border-top: 0.5pt solid #D1D5DB; margin-top: 10pt; padding-top: 8pt; }
.muted, th { color: #4B5563; }
.rank { color: #6D28D9; }
.badge {
  border: 0.75pt solid #4B5563; border-radius: 8pt; font-size: 8pt; margin-left: 6pt;
  padding: 0 5pt; vertical-align: 1pt; white-space: nowrap;
}
.figures { display: flex; gap: 8pt; margin-top: 6pt; }
.figure { border-left: 2.5pt solid currentColor; flex: 1; padding-left: 7pt; }
.figure strong { display: block; font-size: 14pt; line-height: 1.25; }
.estimated { color: #6D28D9; }
.confirmed { color: #BE185D; }
.current { color: #B45309; }
ul { margin-top: 6pt; padding-left: 13pt; }
table { border-collapse: collapse; margin-top: 4pt; table-layout: fixed; width: 100%; }
tr { break-inside: avoid; }
th, td { padding: 2pt 0 0; text-align: left; vertical-align: baseline; }
th { font-weight: normal; width: 82pt; }
.equation { font-family: Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace; font-size: 9pt; }
.value { margin-right: 8pt; }
.note { display: inline-block; font-size: 8.5pt; vertical-align: top; padding-top: 0.8pt; }
`;
