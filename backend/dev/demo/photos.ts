import sharp from 'sharp';
import type { DemoDriver } from './people';

function drawFigure({ phone }: DemoDriver): string {
  const hue = (Number(phone.slice(-2)) * 67) % 360;
  return `<rect width="200" height="200" fill="hsl(${hue},35%,78%)"/>
    <circle cx="100" cy="82" r="54" fill="#1c1917"/>
    <ellipse cx="100" cy="210" rx="78" ry="62" fill="hsl(${hue},45%,32%)"/>
    <rect x="85" y="118" width="30" height="44" rx="15" fill="#7a4a2b"/>
    <ellipse cx="100" cy="94" rx="33" ry="41" fill="#8d5a36"/>
    <path d="M89 114q11 9 22 0M82 92h7M111 92h7" fill="none" stroke="#3b2213" stroke-width="3" stroke-linecap="round"/>`;
}

async function renderPng(width: number, content: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="200">${content}</svg>`;
  const png = await sharp(Buffer.from(svg), { density: 144 }).png().toBuffer();
  return new Blob([png], { type: 'image/png' });
}

export function drawPortrait(driver: DemoDriver): Promise<Blob> {
  return renderPng(200, drawFigure(driver));
}

export function drawLicence(driver: DemoDriver): Promise<Blob> {
  return renderPng(
    320,
    `<rect width="320" height="200" fill="#f5f0dc"/><rect width="320" height="38" fill="#2f7d4f"/>
    <svg x="16" y="60" width="110" height="110" viewBox="0 0 200 200">${drawFigure(driver)}</svg>
    <path d="M146 72h150M146 100h110M146 128h135M146 156h80" stroke="#a8a29e" stroke-width="10"/>`,
  );
}
