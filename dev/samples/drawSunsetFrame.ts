const WIDTH = 960;
const HEIGHT = 540;
const TRACK_Y = 424;
const ARCH_WIDTH = 64;
const CARRIAGE_WIDTH = 62;
const FOREGROUND_COLOR = '#1d1630';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawStar(index: number): string {
  // Large odd multipliers scatter the stars without a random generator.
  const x = (index * index * 131 + index * 397) % WIDTH;
  const y = (index * 7919) % 170;
  return `<circle cx="${x}" cy="${y}" r="${1 + (index % 3) * 0.4}" opacity="${1 - y / 190}"/>`;
}

function drawArch(index: number): string {
  const x = index * ARCH_WIDTH + 7;
  return `M${x} ${HEIGHT}V${TRACK_Y + 38}a25 25 0 0 1 50 0V${HEIGHT}Z`;
}

function drawCarriage(index: number): string {
  const windows = repeatShape(
    5,
    (windowIndex) => `<rect x="${6 + windowIndex * 10}" y="5" width="7" height="7" rx="1.5"/>`,
  );
  return `<g transform="translate(${index * CARRIAGE_WIDTH} 0)">
    <rect width="${CARRIAGE_WIDTH - 3}" height="22" rx="5" fill="${FOREGROUND_COLOR}"/>
    <g fill="#ffd98a">${windows}</g>
  </g>`;
}

/** Returns an SVG picture of a train that crosses a viaduct at sunset. `progress` is in 0..1. */
export function drawSunsetFrame(progress: number): string {
  const sunY = 262 + progress * 62;
  const trainX = 40 + progress * 600;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#2b2d5c"/>
      <stop offset="0.28" stop-color="#7d5473"/>
      <stop offset="0.52" stop-color="#dc7c68"/>
      <stop offset="0.74" stop-color="#f7bd7e"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#ffe3ab" stop-opacity="0.75"/>
      <stop offset="1" stop-color="#ffe3ab" stop-opacity="0"/>
    </radialGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <g fill="#fff4dc" opacity="${0.35 + progress * 0.6}">${repeatShape(46, drawStar)}</g>
    <circle cx="650" cy="${sunY}" r="210" fill="url(#glow)"/>
    <circle cx="650" cy="${sunY}" r="56" fill="#ffe6b0"/>
    <g fill="#ffd2ae" opacity="0.3" transform="translate(${progress * -50} 0)">
      <rect x="130" y="168" width="190" height="12" rx="6"/>
      <rect x="200" y="188" width="170" height="10" rx="5"/>
      <rect x="720" y="196" width="200" height="12" rx="6"/>
      <rect x="670" y="216" width="130" height="9" rx="4.5"/>
    </g>
    <path fill="#a3627a" d="M0 300L90 262 240 330 350 276 520 350 650 362 790 300 880 330 960 286V540H0Z"/>
    <path fill="#6a4469" d="M0 352L170 236 316 350 440 286 628 396 780 328 960 384V540H0Z"/>
    <path fill="#7d5074" d="M170 236L316 350 214 330ZM440 286L628 396 478 356ZM780 328L628 396 752 372Z"/>
    <path fill="#463155" d="M0 440L230 384 480 470 700 420 960 462V540H0Z"/>
    <path fill="${FOREGROUND_COLOR}" fill-rule="evenodd"
      d="M0 ${TRACK_Y}H${WIDTH}V${HEIGHT}H0Z${repeatShape(WIDTH / ARCH_WIDTH, drawArch)}"/>
    <g transform="translate(${trainX} ${TRACK_Y - 23})">
      ${repeatShape(4, drawCarriage)}
      <path fill="${FOREGROUND_COLOR}" d="M248 0h26q18 2 24 22h-50Z"/>
      <path fill="#ffd98a" d="M270 5h7q6 2 9 7h-16Z"/>
    </g>
    <path fill="#151024" d="M0 470Q170 478 330 540H0ZM960 478Q800 490 660 540H960Z"/>
  </svg>`;
}
