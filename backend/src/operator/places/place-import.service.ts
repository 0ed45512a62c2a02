import type { PlaceDetails, PlaceImportResult, RefusedImportRow } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../../audit/audit.service';
import { DatabaseService } from '../../database/database.service';
import { toPlaceDetails } from '../../places/catalog-place';
import { PlaceCatalog } from '../../places/place-catalog';
import { PlaceStoreService, type PlaceWrite } from '../../places/place-store.service';
import { readTableRows } from './csv-table';
import { planImport } from './import-plan';
import { parsePlaceCells } from './place-cells';
import { assertWithinPlaceLimit } from './place-limit';

const SAMPLE_SIZE = 5;

interface PlaceFile {
  rows: PlaceDetails[];
  refused: RefusedImportRow[];
}

async function readPlaceFile(bytes: Buffer): Promise<PlaceFile> {
  const file: PlaceFile = { rows: [], refused: [] };
  for await (const tableRow of readTableRows(bytes)) {
    const result = 'cells' in tableRow ? parsePlaceCells(tableRow.cells) : tableRow.code;
    if (typeof result === 'string') file.refused.push({ row: tableRow.row, code: result });
    else file.rows.push(result);
  }
  return file;
}

@Injectable()
export class PlaceImportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly catalog: PlaceCatalog,
    private readonly store: PlaceStoreService,
    private readonly audit: AuditService,
  ) {}

  /** Reports what `importPlaces` would do, and stores nothing. */
  async previewImport(bytes: Buffer): Promise<PlaceImportResult> {
    const { result } = await this.prepareImport(await readPlaceFile(bytes));
    return result;
  }

  async importPlaces(operatorId: string, bytes: Buffer): Promise<PlaceImportResult> {
    const file = await readPlaceFile(bytes);
    return this.database.runTransaction(async (tx) => {
      await this.store.lockPlaces(tx);
      const { writes, result } = await this.prepareImport(file);
      await this.store.writePlaces(tx, writes);
      await this.audit.recordEntry(tx, {
        operatorId,
        action: 'places_imported',
        details: { importCounts: { added: result.added, updated: result.changed } },
      });
      return result;
    });
  }

  private async prepareImport({
    rows,
    refused,
  }: PlaceFile): Promise<{ writes: PlaceWrite[]; result: PlaceImportResult }> {
    const listedPlaces = this.catalog.listPlaces();
    const { addedPlaces, changedPlaces } = await planImport(listedPlaces, rows);
    assertWithinPlaceLimit(listedPlaces.length + addedPlaces.length);
    const writes = [...addedPlaces, ...changedPlaces];
    const result = {
      added: addedPlaces.length,
      updated: rows.length - addedPlaces.length,
      changed: changedPlaces.length,
      refused,
      sample: writes.slice(0, SAMPLE_SIZE).map(toPlaceDetails),
    };
    return { writes, result };
  }
}
