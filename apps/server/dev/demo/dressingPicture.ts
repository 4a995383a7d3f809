import sharp from 'sharp';

/** A knee with a dressing, one corner of which has lifted. */
const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <rect width="900" height="1200" fill="#DCE6EE"/>
  <path d="M190 0C190 300 230 440 220 600S290 960 290 1200H630C640 960 700 780 690 600S730 300 730 0Z" fill="#D9A582"/>
  <ellipse cx="455" cy="590" rx="175" ry="200" fill="#E2B08F"/>
  <path d="M370 300H480L550 370V870Q550 900 520 900H390Q360 900 360 870V310Z" fill="#FBFAF7"/>
  <path d="M480 300L550 370H495Q480 370 480 355Z" fill="#D8D3C8"/>
  <rect x="410" y="390" width="90" height="450" rx="16" fill="#EDE9E0"/>
</svg>`;

export function dressingPicture(): Promise<Buffer> {
  return sharp(Buffer.from(DRAWING)).jpeg().toBuffer();
}
