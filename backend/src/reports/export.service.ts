import { BYTE_ORDER_MARK, type AuditAction, type DayRange, type ExportName } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { DatabaseService } from '../database/database.service';
import { DRIVER_TOTALS_TABLE, TRIPS_TABLE, type ExportTable } from './export.queries';

const EXPORTS = {
  trips: { table: TRIPS_TABLE, action: 'trips_exported' },
  'driver-totals': { table: DRIVER_TOTALS_TABLE, action: 'driver_totals_exported' },
} satisfies Record<ExportName, { table: ExportTable; action: AuditAction }>;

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
    yield `${BYTE_ORDER_MARK}${table.titles.join(',')}\r\n`;
    yield* table.readChunks(this.database.db, range);
  }
}
