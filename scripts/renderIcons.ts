// Renders the app icons and splash images into assets/images: npx tsx scripts/renderIcons.ts
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;

/** Android's masks keep a central circle, 66/108 of the width, in icons and splash screens. */
const MASKED_SCALE = 0.66;

interface Palette {
  backCard: string;
  frontCard: [top: string, bottom: string];
}

const LIGHT: Palette = { backCard: '#D6D6D2', frontCard: ['#FF8074', '#FF5F54'] };
const DARK: Palette = { backCard: '#525250', frontCard: ['#FF958D', '#FF776D'] };

// The logo on a 100-unit canvas. Each shape is completed by its paint attributes.
const BACK_CARD =
  '<rect x="20" y="29" width="48" height="48" rx="13" transform="rotate(-13 44 53)"';
const FRONT_CARD = '<rect x="29" y="21" width="53" height="53" rx="15"';
const DOT = '<circle cx="55.5" cy="47.5" r="11.5"';

function drawLogo({ backCard, frontCard }: Palette): string {
  return `
    <linearGradient id="coral" x2="0" y2="1">
      <stop stop-color="${frontCard[0]}" /><stop offset="1" stop-color="${frontCard[1]}" />
    </linearGradient>
    ${BACK_CARD} fill="${backCard}" />
    ${FRONT_CARD} fill="url(#coral)" />
    ${DOT} fill="#FFFFFF" />`;
}

/** Themed icons use only the alpha channel, so a gap separates the cards and the dot is a hole. */
function drawMonochromeLogo(): string {
  return `
    <mask id="logo">
      ${BACK_CARD} fill="white" />
      ${FRONT_CARD} fill="black" stroke="black" stroke-width="6" />
      ${FRONT_CARD} fill="white" />
      ${DOT} fill="black" />
    </mask>
    <rect width="100" height="100" mask="url(#logo)" />`;
}

interface IconImage {
  filename: string;
  logo: string;
  scale: number;
  /** Transparent when absent. */
  background?: string;
}

const IMAGES: IconImage[] = [
  { filename: 'icon.png', logo: drawLogo(LIGHT), scale: 1.05, background: '#FAFAF9' },
  { filename: 'icon-dark.png', logo: drawLogo(DARK), scale: 1.05, background: '#1A1A19' },
  { filename: 'adaptive-icon.png', logo: drawLogo(LIGHT), scale: MASKED_SCALE },
  { filename: 'monochrome-icon.png', logo: drawMonochromeLogo(), scale: MASKED_SCALE },
  { filename: 'splash.png', logo: drawLogo(LIGHT), scale: MASKED_SCALE },
  { filename: 'splash-dark.png', logo: drawLogo(DARK), scale: MASKED_SCALE },
];

async function renderImage({ filename, logo, scale, background }: IconImage): Promise<void> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 100 100">
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${logo}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.flatten({ background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, filename));
}

void Promise.all(IMAGES.map(renderImage));
