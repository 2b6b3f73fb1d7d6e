watermark:
  name: Watermark
  description: An image formed inside the paper by varying its thickness while it is made. It cannot be printed on afterward.
  method: light
  check: Hold the note up to a light. A softly shaded image appears, visible from both sides.
  is_key: true
pattern-watermark:
  name: Pattern watermark
  description: A repeating pattern formed in the paper as it is made, running through all or part of the note.
  method: light
  check: Hold the note up to a light. A pattern of lighter and darker lines shows in the paper itself.
  is_key: true
electrotype:
  name: Highlight watermark
  description: A small, very bright watermark, usually the value or a set of initials, where the paper is thinnest.
  method: light
  check: Hold the note up to a light and look beside the main watermark for a bright, sharp mark.
shadow-image:
  name: Shadow image
  description: The polymer counterpart of a watermark, made by varying the white coating on the film.
  method: light
  check: Hold the note up to a light. A faint image appears inside the note.
security-thread:
  name: Security thread
  description: A narrow strip embedded in the paper, often carrying tiny lettering.
  method: light
  check: Hold the note up to a light. An unbroken dark line runs from edge to edge.
  is_key: true
windowed-thread:
  name: Windowed thread
  description: A metallic strip woven in and out of the paper, so that it surfaces as a row of dashes.
  method: light
  check: Find the row of shiny dashes, then hold the note up to a light. They join into one solid line.
  is_key: true
color-shift-thread:
  name: Color-shifting thread
  description: A strip woven into the paper whose exposed parts change color with the viewing angle.
  method: tilt
  check: Tilt the note. The dashes of the thread change color.
  is_key: true
motion-thread:
  name: Motion thread
  description: A ribbon covered in microscopic lenses that make its images appear to move.
  method: tilt
  check: Tilt the note back and forth. The images in the ribbon slide or pulse.
  is_key: true
hologram:
  name: Hologram
  description: A foil patch that diffracts light into images that change with the viewing angle.
  method: tilt
  check: Tilt the note. The patch switches between images in rainbow colors.
  is_key: true
holographic-stripe:
  name: Holographic stripe
  description: A foil band across the note with images that change with the viewing angle.
  method: tilt
  check: Tilt the note. The images along the stripe change and shimmer in rainbow colors.
  is_key: true
foil:
  name: Metallic foil
  description: A stamped metal patch that reflects like a mirror and turns dark on a photocopy.
  method: tilt
  check: Tilt the note. The foil flashes brightly and has clean edges.
metallic-ink:
  name: Metallic ink
  description: Gold, silver or bronze ink whose sheen a color copier cannot reproduce.
  method: tilt
  check: Tilt the note. The ink glints like metal.
color-shift-ink:
  name: Color-shifting ink
  description: Ink with layered flakes that reflect a different color at each angle.
  method: tilt
  check: Tilt the note. The element changes from one color to another.
  is_key: true
rolling-ink:
  name: Rolling color effect
  description: Color-shifting ink with magnetically aligned flakes, which make a band of light travel across it.
  method: tilt
  check: Tilt the note. A bright band rolls across the element as its color changes.
  is_key: true
iridescent-band:
  name: Iridescent band
  description: A nearly invisible pearly coating that shines only at an angle.
  method: tilt
  check: Tilt the note under a lamp. A pearly sheen appears and disappears.
latent-image:
  name: Latent image
  description: Raised lines that hide a number or letters until they are seen at a shallow angle.
  method: tilt
  check: Hold the note flat at eye level, facing a light. A hidden number or word appears.
clear-window:
  name: Clear window
  description: A transparent area that is part of the note itself, often holding a printed or embossed image.
  method: look
  check: Look through the window. It is perfectly clear, and you feel no seam at its edge.
  is_key: true
see-through-register:
  name: See-through register
  description: Parts of one image printed on opposite sides, aligned more exactly than an office printer can manage.
  method: light
  check: Hold the note up to a light. The marks on the two sides join into one complete image.
microperforation:
  name: Microperforation
  description: A number or symbol made of tiny holes cut by laser.
  method: light
  check: Hold the note up to a light. Tiny holes form a figure, yet the surface feels smooth.
  is_key: true
raised-print:
  name: Raised print
  description: Intaglio printing, in which an engraved plate presses thick ink onto the note under great pressure.
  method: feel
  check: Run a fingernail over the main image and the large lettering. The ink feels ridged, though less so on a worn note.
tactile-marks:
  name: Tactile marks
  description: Raised dots, bars or shapes that let people with low vision tell denominations apart.
  method: feel
  check: Feel near the edges for a raised pattern.
embossing:
  name: Embossing
  description: A seal or figure pressed into the note without ink.
  method: feel
  check: Run a fingertip over the mark. It stands out from the surface.
microprint:
  name: Microprint
  description: Lettering so small that it looks like a line, and blurs when it is copied.
  method: look
  check: Use a magnifier or your camera's zoom. The tiny letters are sharp and readable.
guilloche:
  name: Guilloché
  description: Interlaced curves drawn by a geometric lathe or its digital successor, too fine and regular to redraw by hand.
  method: look
  check: Magnify the ornaments. Each line is continuous and crisp, not a row of colored dots.
engraving:
  name: Fine engraving
  description: A portrait or scene cut line by line into a steel plate, the main defense of older notes.
  method: look
  check: Magnify the portrait or vignette. Lines stay separate and sharp, and the eyes look alive.
underprint:
  name: Tinted underprint
  description: A pale pattern printed beneath the main design to defeat photographic copying.
  method: look
  check: Magnify the background. It is made of fine solid lines, not dots.
colored-fibers:
  name: Colored fibers
  description: Short colored threads mixed into the paper pulp.
  method: look
  check: Look closely at a blank area. Tiny colored threads lie in the paper, not printed on it.
planchettes:
  name: Planchettes
  description: Tiny colored paper discs scattered through the paper as it is made.
  method: look
  check: Look for small colored dots that sit in the paper at random positions.
seal:
  name: Overprinted seal
  description: An official seal added in a separate printing pass and a separate color.
  method: look
  check: Magnify the seal. Its edges and lettering are even and sharp, and its color is solid.
letterpress-serial:
  name: Stamped serial number
  description: A number struck by a numbering machine, which leaves a slight dent and a rim of ink.
  method: look
  check: Magnify the serial. The characters are evenly spaced and pressed into the surface.
ascending-serial:
  name: Ascending serial number
  description: A serial whose characters grow in size from one end to the other.
  method: look
  check: Follow the serial. Its characters grow steadily larger.
hand-signature:
  name: Handwritten signatures
  description: Signatures or numbers added to each note with pen and ink.
  method: look
  check: Compare the writing with the print. Old pen ink has faded to brown and varies in thickness; on a reproduction it matches the printing ink.
uv-ink:
  name: Fluorescent ink
  description: Ink that is invisible or plain in daylight and glows under ultraviolet light.
  method: uv
  check: Shine a UV lamp on the note. Parts of the design glow while the rest stays dull.
uv-fibers:
  name: Fluorescent fibers
  description: Fibers in the paper that glow under ultraviolet light.
  method: uv
  check: Shine a UV lamp on the note. Scattered fibers glow while the paper stays dull.
uv-thread:
  name: Fluorescent thread
  description: A security thread that glows in a set color under ultraviolet light.
  method: uv
  check: Shine a UV lamp on the note. The thread glows as a narrow band.
