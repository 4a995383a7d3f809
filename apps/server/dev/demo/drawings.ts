export interface Drawing {
  svg: string;
  en: string;
  es: string;
}

/** An SVG of a knee from the front, with a stitched wound over the marks that are given. */
function kneeWith(marks: string): string {
  const stitches = [160, 200, 240, 280, 320, 360, 400].map((height) => `M302 ${height}h36`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="560">
    <filter id="soft" x="-100%" width="300%"><feGaussianBlur stdDeviation="14"/></filter>
    <rect width="640" height="560" fill="#E6F4F1"/>
    <path d="M150 0h340q-8 150-24 250q-4 60-22 120q14 100 4 190H192q-10-90 4-190q-18-60-22-120q-16-100-24-250" fill="#EBC3A2"/>
    ${marks}
    <path d="M320 130v300${stitches.join('')}" stroke="#7A3B32" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
}

function room(wall: string, floor: string, things: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675" viewBox="0 0 640 360" stroke-linecap="round" stroke-linejoin="round">
    <rect width="640" height="360" fill="${wall}"/><rect y="300" width="640" height="60" fill="${floor}"/>
    ${things}
  </svg>`;
}

const BEDROOM_AT_NIGHT = room(
  '#2B3F6B',
  '#213156',
  `<rect x="352" y="62" width="130" height="104" rx="12" fill="#172443" stroke="#52689C" stroke-width="5"/>
  <circle cx="432" cy="106" r="24" fill="#FBE7B2"/><circle cx="444" cy="98" r="21" fill="#172443"/>
  <path d="M378 90h0M394 136h0M462 144h0" stroke="#FBE7B2" stroke-width="5"/>
  <circle cx="84" cy="196" r="62" fill="#FBE7B2" opacity="0.12"/>
  <path d="M70 172h28l12 36H58Z" fill="#FBD98A"/><path d="M84 210v34" stroke="#C9A27A" stroke-width="6"/>
  <rect x="50" y="244" width="68" height="62" rx="6" fill="#8A6A55"/>
  <path d="M146 160v144M146 274h370M516 226v78" stroke="#A9805F" stroke-width="16"/>
  <rect x="154" y="236" width="354" height="32" rx="10" fill="#EEF2FA"/>
  <rect x="158" y="210" width="88" height="30" rx="15" fill="#FFFFFF"/>
  <circle cx="202" cy="198" r="26" fill="#D8DCE6"/><circle cx="211" cy="194" r="21" fill="#B9805A"/>
  <path d="M209 184q6 3 7 9" stroke="#5C3A26" stroke-width="2.5" fill="none"/>
  <path d="M232 256v-46q0-22 34-22q70 2 110 14q56 8 88 2q10-22 24-14q12 10 12 66Z" fill="#5FB7AB"/>
  <path d="M232 256v-46q0-22 34-22v68Z" fill="#CDEDE7"/>`
);

const LEG_RAISED = room(
  '#FBEEDD',
  '#EBD3B5',
  `<rect x="330" y="56" width="96" height="70" rx="6" fill="#FFFFFF" stroke="#C9A27A" stroke-width="5"/>
  <path d="M340 116l26-36l18 22l12-12l20 26Z" fill="#8CC7BD"/>
  <rect x="120" y="160" width="400" height="110" rx="26" fill="#E3A587"/>
  <path d="M140 284v22M500 284v22" stroke="#8A6A55" stroke-width="12"/>
  <rect x="104" y="240" width="432" height="48" rx="16" fill="#CE8666"/>
  <rect x="100" y="184" width="44" height="90" rx="20" fill="#CE8666"/>
  <path d="M300 242l176-62q14-2 14 12v50Z" fill="#FFFFFF"/>
  <path d="M276 222L462 164" stroke="#34507F" stroke-width="34"/><path d="M474 164l-6-36" stroke="#F7F3EA" stroke-width="22"/>
  <path d="M186 182l70 38" stroke="#3F9C90" stroke-width="52"/><path d="M196 190l40 6l42-2" stroke="#B9805A" stroke-width="15" fill="none"/>
  <circle cx="158" cy="134" r="27" fill="#D8DCE6"/><circle cx="166" cy="139" r="22" fill="#B9805A"/>
  <rect x="340" y="166" width="56" height="24" rx="11" fill="#9FD3F2" transform="rotate(-17 368 178)"/>`
);

const CLEAR_ROOM = room(
  '#E8F0F8',
  '#D9C3A5',
  `<rect x="420" y="76" width="104" height="224" fill="#FDF0C4" stroke="#FFFFFF" stroke-width="10"/>
  <path d="M424 304h96l50 56H392Z" fill="#FDF0C4" opacity="0.6"/>
  <rect x="154" y="128" width="104" height="120" rx="22" fill="#3F9C90"/>
  <rect x="146" y="226" width="120" height="32" rx="10" fill="#2F7F76"/>
  <path d="M140 306V200h18M272 306V200h-18" stroke="#8A6A55" stroke-width="12" fill="none"/>
  <path d="M304 214h76M316 214v92M368 214v92" stroke="#8A6A55" stroke-width="9"/>
  <path d="M326 140h32l12 40h-56Z" fill="#F5C25B"/><path d="M342 182v26" stroke="#8A6A55" stroke-width="6"/>`
);

/** By the title of the article. They are model-drawn, and not clinical guidance. */
export const DRAWINGS: Record<string, Drawing[]> = {
  'Caring for your wound': [
    {
      svg: kneeWith(
        '<ellipse cx="320" cy="280" rx="26" ry="170" fill="#E9A596" filter="url(#soft)"/>'
      ),
      en: 'Healing: closed and dry, with a little pink along the line.',
      es: 'Está sanando: cerrada y seca, algo rosada junto a la línea.',
    },
    {
      svg: kneeWith(`<ellipse cx="320" cy="290" rx="105" ry="205" fill="#D2453A" opacity="0.8" filter="url(#soft)"/>
        <path d="M320 290q-24 34-10 62q-8 40 8 52q20-10 12-52q12-28-10-62" fill="#F3D96B"/>`),
      en: 'Call us: redness that spreads, or yellow fluid from the wound.',
      es: 'Llámenos: enrojecimiento que se extiende, o líquido amarillo en la herida.',
    },
  ],
  'Sleeping with a new knee': [
    {
      svg: BEDROOM_AT_NIGHT,
      en: 'Asleep on your back, with a lamp within reach.',
      es: 'Dormir boca arriba, con una lámpara a mano.',
    },
  ],
  'Managing pain and swelling': [
    {
      svg: LEG_RAISED,
      en: 'The whole leg raised, with a wrapped cold pack on the knee.',
      es: 'Toda la pierna en alto, con una compresa fría envuelta sobre la rodilla.',
    },
  ],
  'Making your home safe': [
    {
      svg: CLEAR_ROOM,
      en: 'A firm chair with arms, a clear floor and a light left on.',
      es: 'Una silla firme con brazos, el suelo despejado y una luz encendida.',
    },
  ],
};
