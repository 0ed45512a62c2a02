import type { PlaceKind } from '@adey/core';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { CatalogPlace } from '../../src/places/catalog-place';
import { isAreaLabel } from './label-layout';
import { PIXEL_RATIO, type Pixel } from './projection';
import { CITY_COLOR } from './shapes';

interface TextStyle {
  /** A Pango font description, with the size in pixels. */
  font: string;
  fontfile: string;
  color: string;
}

const AREA_TEXT: TextStyle = {
  font: 'Inter SemiBold 11.5',
  fontfile: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  color: '#9A9AA4',
};
const AMHARIC_AREA_TEXT: TextStyle = {
  font: 'Noto Sans Ethiopic Medium 10',
  fontfile:
    require.resolve('@expo-google-fonts/noto-sans-ethiopic/500Medium/NotoSansEthiopic_500Medium.ttf'),
  color: '#7C7C86',
};
const LANDMARK_TEXT: TextStyle = { ...AREA_TEXT, font: 'Inter SemiBold 9', color: '#6B6B75' };

const BILINGUAL_MIN_ZOOM = 14;
const DEFAULT_DOT_COLOR = '#4A4A53';
const DOT_COLORS: Partial<Record<PlaceKind, string>> = {
  airport: '#2F5F7A',
  bus_station: '#2F5F7A',
  rail_station: '#2F5F7A',
  hospital: '#7A3F43',
  mall: '#74602B',
  market: '#74602B',
};

/** SVG text can use only system fonts, so the text is rendered first and embedded as an image. */
async function drawText(text: string, style: TextStyle, center: Pixel): Promise<string> {
  const { font, fontfile, color } = style;
  const markup = `<span foreground="${color}">${escapeHtml(text)}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font, fontfile, rgba: true, dpi: 72 * PIXEL_RATIO },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const width = info.width / PIXEL_RATIO;
  const height = info.height / PIXEL_RATIO;
  return `<image x="${Math.round(center.x - width / 2)}" y="${Math.round(center.y - height / 2)}"
    width="${width}" height="${height}"
    href="data:image/png;base64,${data.toString('base64')}"/>`;
}

export async function drawLabel(
  place: CatalogPlace,
  { x, y }: Pixel,
  zoom: number,
): Promise<string> {
  if (!isAreaLabel(place)) {
    const color = DOT_COLORS[place.kind] ?? DEFAULT_DOT_COLOR;
    const name = await drawText(place.name, LANDMARK_TEXT, { x, y: y + 11 });
    return `<circle cx="${x}" cy="${y}" r="2.8" fill="${color}" stroke="${CITY_COLOR}"/>${name}`;
  }
  if (zoom < BILINGUAL_MIN_ZOOM) return drawText(place.name, AREA_TEXT, { x, y });
  const name = await drawText(place.name, AREA_TEXT, { x, y: y - 7 });
  return name + (await drawText(place.nameAm, AMHARIC_AREA_TEXT, { x, y: y + 7 }));
}
