import type { AuditAction, DayRange, ExportName } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { AuditService } from '../audit/audit.service';
import { DatabaseService } from '../database/database.service';
import { DRIVER_TOTALS_TABLE, TRIPS_TABLE, type ExportTable } from './export.queries';

const EXPORTS = {
  trips: { table: TRIPS_TABLE, action: 'trips_exported' },
  'driver-totals': { table: DRIVER_TOTALS_TABLE, action: 'driver_totals_exported' },
} satisfies Record<ExportName, { table: ExportTable; action: AuditAction }>;

/** An apostrophe goes before any text that a spreadsheet would run as a formula. */
const CSV_OPTIONS = { escape_formulas: true, record_delimiter: 'windows' } as const;

@Injectable()
export class ExportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly audit: AuditService,
  ) {}

  /** Records the export in the audit log, then returns the CSV text in chunks. */
  async exportCsv(
    operatorId: string,
    name: ExportName,
    { from, to }: DayRange,
  ): Promise<AsyncIterable<string>> {
    const { table, action } = EXPORTS[name];
    await this.database.runTransaction((tx) =>
      this.audit.recordEntry(tx, { operatorId, action, details: { days: { from, to } } }),
    );
    return this.generateCsv(table, { from, to });
  }

  private async *generateCsv(table: ExportTable, range: DayRange): AsyncIterable<string> {
    // Without the byte-order mark, Excel does not read the file as UTF-8 and garbles Amharic.
    yield stringify([table.columns], { ...CSV_OPTIONS, bom: true });
    const { db } = this.database;
    for (const query of await table.buildQueries(db, range)) {
      // `execute` skips Drizzle's mapping of every cell, which would take most of the export's time.
      const { rows } = await db.execute(query);
      yield stringify(rows, { ...CSV_OPTIONS, columns: table.columns });
    }
  }
}
