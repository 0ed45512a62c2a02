import { CITY_CENTRE } from '@adey/core';
import express from 'express';
import sharp from 'sharp';
import request from 'supertest';
import { createTileRouter } from '.';
import { findLabels } from './label-layout';
import { doBoxesOverlap, projectPoint, TILE_SIZE } from './projection';

const app = express().use(createTileRouter());

describe('dev tiles', () => {
  it('puts Meskel Square in its standard Web Mercator tile', () => {
    const { x, y } = projectPoint(CITY_CENTRE, 14);
    expect([x, y].map((pixels) => Math.floor(pixels / TILE_SIZE))).toEqual([9956, 7780]);
  });

  it('draws light names on a dark ground', async () => {
    const response = await request(app)
      .get('/14/9956/7780.png')
      .expect('Content-Type', 'image/png');
    const [red] = (await sharp(response.body).stats()).channels;
    expect(red!.mean).toBeLessThan(40);
    expect(red!.max).toBeGreaterThan(140);
  });

  it.each([11, 14, 17])('keeps labels apart at zoom %i', (zoom) => {
    const world = { left: 0, top: 0, right: Infinity, bottom: Infinity };
    const boxes = findLabels(world, zoom).map(({ box }) => box);
    const overlappingBoxes = boxes.filter((box, index) =>
      boxes.slice(0, index).some((earlierBox) => doBoxesOverlap(box, earlierBox)),
    );
    expect(boxes.length).toBeGreaterThan(10);
    expect(overlappingBoxes).toEqual([]);
  });

  it.each(['/21/0/0.png', '/1/2/0.png', '/14/x/1.png'])('answers %s with 404', async (path) => {
    await request(app).get(path).expect(404);
  });
});
