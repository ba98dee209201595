#let data = json(bytes(sys.inputs.data))
#let primary = rgb("#0a8058")
#let secondary = rgb("#59635e")

// Without a date, the same data gives the same bytes, and a rerun of the seed keeps the file.
#set document(title: data.title, date: none)
#set text(font: "Bricolage Grotesque", size: 13pt, fill: rgb("#18211d"))
#set page(
  paper: "a4",
  margin: (x: 22mm, top: 52mm, bottom: 28mm),
  background: place(top, block(width: 100%, height: 36mm, fill: primary, inset: (x: 22mm))[
    #set text(fill: white)
    #align(horizon)[#text(24pt, weight: "bold")[Bergwind Tours] #h(1fr) Coach holidays since 1962]
  ]),
  footer: text(10pt, fill: secondary)[
    Bergwind Tours · Beispielplatz 1 · 80335 Munich #h(1fr) Emergencies: +49 89 99998 112
  ],
)

#let render-rows(rows) = table(
  columns: (48mm, 1fr),
  inset: (x: 0pt, y: 9pt),
  stroke: (x, y) => (bottom: 0.6pt + rgb("#d5ddd9")),
  ..rows.map(((label, value)) => (text(fill: secondary, label), strong(value))).flatten(),
)

#data.address.join(linebreak())

#text(28pt, weight: "bold", data.title)

#data.text
#v(4mm)
#render-rows(data.details)
#v(6mm)
#text(17pt, weight: "bold", fill: primary)[Travellers]
#render-rows(data.participants)
