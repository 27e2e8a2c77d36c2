const path = require("node:path")
const sharp = require("sharp")

const mark = require("../assets/mark.json")

const DARK = "#18181b"
const LIGHT = "#fafafa"

/** The mark, drawn on a 64-unit square, at `share` of the picture's width. */
function picture({ ink, ground = "none", share, radius = 0 }) {
  const side = 64 / share
  const corner = (64 - side) / 2
  const strokes = mark.map(({ d, width }) => `<path d="${d}" stroke-width="${width}"/>`).join("")
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${corner} ${corner} ${side} ${side}">
    <rect x="${corner}" y="${corner}" width="${side}" height="${side}" rx="${radius}" fill="${ground}"/>
    <g fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">${strokes}</g>
  </svg>`
}

const files = {
  "icon.png": { size: 1024, ink: LIGHT, ground: DARK, share: 0.74 },
  "adaptive-icon.png": { size: 1024, ink: LIGHT, share: 0.52 },
  "favicon.png": { size: 96, ink: LIGHT, ground: DARK, share: 0.92, radius: 14 },
  "splash-light.png": { size: 512, ink: DARK, share: 0.8 },
  "splash-dark.png": { size: 512, ink: LIGHT, share: 0.8 },
}

for (const [name, { size, ...look }] of Object.entries(files)) {
  sharp(Buffer.from(picture(look)))
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(__dirname, "..", "assets", name))
}
