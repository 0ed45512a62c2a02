// Prints the metered distance of each CSV track in a directory, as recorded and resampled.
// Usage: measure-recorded-drives.ts <directory>
// Columns: time, lat, lng and optionally accuracy_m.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { SECOND_MS, type TripPoint } from '../src';
import { sumRawKm } from '../test/gps-simulator';
import { measurePoints } from '../test/meter-scenarios';

interface TrackRow {
  time: string;
  lat: string;
  lng: string;
  accuracy_m?: string;
}

function readTrack(path: string): TripPoint[] {
  return parse<TrackRow>(readFileSync(path), { columns: true }).map((row) => ({
    at: row.time,
    lat: Number(row.lat),
    lng: Number(row.lng),
    accuracy: row.accuracy_m ? Number(row.accuracy_m) : undefined,
  }));
}

function resampleTrack(points: TripPoint[], intervalSeconds: number): TripPoint[] {
  let dueMs = 0;
  return points.filter((point, index) => {
    const timeMs = Date.parse(point.at);
    if (timeMs < dueMs && index < points.length - 1) return false;
    dueMs = timeMs + intervalSeconds * SECOND_MS;
    return true;
  });
}

const inputDirectory = process.argv[2];
if (!inputDirectory) throw new Error('Missing argument: the directory that holds the CSV tracks.');

const fileNames = readdirSync(inputDirectory).filter((fileName) => fileName.endsWith('.csv'));
console.table(
  fileNames.map((fileName) => {
    const points = readTrack(join(inputDirectory, fileName));
    return {
      fileName,
      'raw sum km': Number(sumRawKm(points).toFixed(3)),
      'meter km': measurePoints(points).actualKm,
      'every 5 s': measurePoints(resampleTrack(points, 5)).actualKm,
      'every 15 s': measurePoints(resampleTrack(points, 15)).actualKm,
      'raw sum every 15 s': Number(sumRawKm(resampleTrack(points, 15)).toFixed(2)),
    };
  }),
);
