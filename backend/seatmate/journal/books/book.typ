#let data = json(bytes(sys.inputs.data))
#let primary = rgb("#0a6f4d")
#let secondary = rgb("#59635e")

#set document(title: data.title)
#set text(
  font: ("Bricolage Grotesque", "Noto Sans", "Noto Color Emoji"),
  size: 13pt,
  fill: rgb("#18211d"),
  lang: data.language,
)
#set par(leading: 0.75em)
// A long string without spaces, such as a link, may break anywhere.
#show regex("\S{40,}"): match => match.text.clusters().map(box).join()
#show heading: set text(size: 24pt, weight: "bold")

#page(paper: "a4", margin: 0pt)[
  #if data.has_cover {
    image("cover.jpg", width: 100%, height: 150mm, fit: "cover")
  } else {
    block(width: 100%, height: 150mm, fill: primary)
  }
  #pad(x: 22mm, top: 14mm)[
    #text(15pt, fill: primary, weight: "bold", data.subtitle)
    #block(above: 8mm, below: 10mm, par(leading: 0.4em, text(38pt, weight: "bold", data.title)))
    #text(16pt, data.dates)

    #text(16pt, fill: secondary, data.travellers)
  ]
  #place(bottom, pad(22mm, text(11pt, fill: secondary, data.operator)))
]

#set page(
  paper: "a4",
  margin: (x: 22mm, top: 22mm, bottom: 24mm),
  footer: context text(9pt, fill: secondary)[#data.title #h(1fr) #counter(page).display()],
)

#let render-photo-row(row) = block(above: 3mm, below: 3mm, breakable: false, stack(
  dir: ltr,
  spacing: 3mm,
  ..row.files.map(file => box(radius: 2mm, clip: true, image(file, height: row.height * 1mm))),
))

#for day in data.days {
  // A day with photos starts a page. Days with text only follow each other.
  if day.rows.len() > 0 { pagebreak(weak: true) }
  block(above: 16mm, below: 0mm, sticky: true, text(12pt, fill: primary, weight: "bold", day.label))
  block(above: 4mm, below: 7mm, sticky: true, heading(day.title))
  if day.text != "" { block(inset: (bottom: 5mm), day.text) }
  day.rows.map(render-photo-row).join()
}
