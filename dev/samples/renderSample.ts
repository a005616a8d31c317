import sharp from 'sharp';

import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import type { Rect, Size } from '@/domain/geometry';

import type { SamplePage } from './samplePages';
import { SAMPLE_PHOTOS, type PhotoName } from './samplePhotos';

const MAX_PHOTO_SIZE = 1280;
const SCREEN_SIZE = { width: 585, height: 1266 };
const SHEET_SIZE = { width: 900, height: 1200 };

export interface PhotoRecipe {
  photo: PhotoName;
  /** Normalised to the source image. */
  crop: Rect;
  blurSigma?: number;
  gain?: number;
}

export type Recipe = PhotoRecipe | SamplePage;

export interface RenderedSample extends Size {
  byteCount: number;
  textBlocks: TextBlock[];
}

interface TextLine extends Rect {
  text: string;
  image: Buffer;
}

export function renderSample(recipe: Recipe, outputPath: string): Promise<RenderedSample> {
  return 'crop' in recipe ? renderPhoto(recipe, outputPath) : renderPage(recipe, outputPath);
}

async function renderPhoto(recipe: PhotoRecipe, outputPath: string): Promise<RenderedSample> {
  const { photo, crop, blurSigma, gain = 1 } = recipe;
  const image = sharp(SAMPLE_PHOTOS[photo].sourcePath);
  const source = await image.metadata();
  const { width, height, size } = await image
    .extract({
      left: Math.floor(crop.x * source.width),
      top: Math.floor(crop.y * source.height),
      width: Math.floor(crop.width * source.width),
      height: Math.floor(crop.height * source.height),
    })
    .resize(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE, { fit: 'inside', withoutEnlargement: true })
    .blur(blurSigma ?? false)
    .linear(gain)
    .jpeg({ quality: 88 })
    .toFile(outputPath);
  return { width, height, byteCount: size, textBlocks: [] };
}

/** Each line is rendered alone, so that its text box is measured and not estimated. */
async function renderPage(page: SamplePage, outputPath: string): Promise<RenderedSample> {
  const { width, height } = page.layout === 'paper' ? SHEET_SIZE : SCREEN_SIZE;
  const lines = await Promise.all(page.lines.map((text, index) => renderLine(page, text, index)));
  const shapes = `<svg width="${width}" height="${height}">${drawShapes(page, lines)}</svg>`;
  const { size } = await sharp({ create: { width, height, channels: 3, background: '#f5f5f8' } })
    .composite([
      ...(await renderPagePhoto(page)),
      { input: Buffer.from(shapes) },
      ...lines.map(({ image, x, y }) => ({ input: image, left: x, top: y })),
    ])
    .toFile(outputPath);
  const textBlocks = lines.map((line) => ({
    text: line.text,
    box: {
      x: line.x / width,
      y: line.y / height,
      width: line.width / width,
      height: line.height / height,
    },
  }));
  return { width, height, byteCount: size, textBlocks };
}

async function renderPagePhoto({
  layout,
  photo,
}: SamplePage): Promise<{ input: Buffer; left: number; top: number }[]> {
  if (!photo) return [];
  const image = sharp(SAMPLE_PHOTOS[photo].sourcePath);
  if (layout === 'paper') {
    return [{ input: await image.resize(SHEET_SIZE).blur(8).toBuffer(), left: 0, top: 0 }];
  }
  return [{ input: await image.resize(SCREEN_SIZE.width, 420).toBuffer(), left: 0, top: 170 }];
}

async function renderLine(page: SamplePage, text: string, index: number): Promise<TextLine> {
  const isTitle = index === 0;
  const isPaper = page.layout === 'paper';
  const isOwnMessage = page.layout === 'chat' && !isTitle && index % 2 === 0;
  const color = isOwnMessage || (isTitle && !isPaper) ? '#ffffff' : '#1c1c1e';
  const fontSize = (isTitle ? 36 : 28) * (isPaper ? 1.5 : 1);
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `sans ${isTitle ? 'bold' : ''} ${fontSize}`,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const line = { text, image: data, width: info.width, height: info.height };

  if (isPaper) return { ...line, x: 150, y: 230 + index * 110 };
  if (isTitle) return { ...line, x: 36, y: 96 };
  const x = isOwnMessage ? SCREEN_SIZE.width - 48 - info.width : 48;
  return { ...line, x, y: page.photo ? 550 + index * 104 : 130 + index * 140 };
}

function drawShapes({ layout, color }: SamplePage, lines: TextLine[]): string {
  if (layout === 'paper') {
    return `<rect x="100" y="140" width="700" height="920" fill="${color}" transform="rotate(-1.5 450 600)"/>`;
  }
  const rows = lines.slice(1).map(({ x, y, width }, index) => {
    const isChat = layout === 'chat';
    const fill = isChat ? (index % 2 === 1 ? color : '#e2e2e7') : '#ffffff';
    const rowWidth = isChat ? width + 48 : SCREEN_SIZE.width - 48;
    return `<rect x="${x - 24}" y="${y - 24}" width="${rowWidth}" height="76" rx="${isChat ? 34 : 16}" fill="${fill}"/>`;
  });
  return `<rect width="100%" height="170" fill="${color}"/>${rows.join('')}`;
}
