#!/usr/bin/env bash
# Draws the native projects' PNG icons from the mark in Logo.tsx. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

# draw PIXELS GROUND INK CORNER_RADIUS
draw() {
  rsvg-convert --width "$1" --height "$1" <<SVG
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="$4" fill="$2"/>
  <path d="M22 68V52a13 13 0 0 1 26 0v10V40a13 13 0 0 1 26 0v11" fill="none" stroke="$3"
    stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="74" cy="67" r="5.5" fill="$3"/>
</svg>
SVG
}

brand='#0F766E'
catalog=ios/Mendalong/Images.xcassets

# The App Store refuses an icon that has an alpha channel.
draw 1024 "$brand" white 0 | convert - -strip "PNG24:$catalog/AppIcon.appiconset/light.png"
draw 1024 none '#2DD4BF' 0 >"$catalog/AppIcon.appiconset/dark.png"
draw 1024 black white 0 | convert - -strip "PNG24:$catalog/AppIcon.appiconset/tinted.png"

for scale in 2 3; do
  draw $((96 * scale)) "$brand" white 24 >"$catalog/LaunchLogo.imageset/logo@${scale}x.png"
done

for density in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  draw "${density#*:}" "$brand" white 24 >"android/app/src/main/res/mipmap-${density%:*}/ic_launcher.png"
done
