import {
  getExportFileName,
  isReportRange,
  MAX_REPORT_DAYS,
  type DayRange,
  type ExportName,
  type Report,
} from '@adey/core';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { Access, CurrentUser } from '../auth/access';
import { Refusal } from '../common/refusal';
import type { UserRow } from '../database/schema/users';
import { ExportService } from './export.service';
import { DayRangeDto } from './reports.dto';
import { ReportsService } from './reports.service';

function createRangeRefusal(message: string): Refusal {
  return new Refusal('invalid_input', message, { to: 'out_of_range' });
}

function ignoreCancelledDownload(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

@Controller('operator')
@Access('operator')
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly exporter: ExportService,
  ) {}

  @Get('report')
  getReport(@Query() range: DayRangeDto): Promise<Report> {
    if (!isReportRange(range)) {
      throw createRangeRefusal(`from and to must span 1 to ${MAX_REPORT_DAYS} days`);
    }
    return this.reports.getReport(range);
  }

  @Get('trips.csv')
  @ApiProduces('text/csv')
  exportTrips(
    @CurrentUser() operator: UserRow,
    @Query() range: DayRangeDto,
    @Res() response: Response,
  ): Promise<void> {
    return this.sendExport(operator, 'trips', range, response);
  }

  @Get('driver-totals.csv')
  @ApiProduces('text/csv')
  exportDriverTotals(
    @CurrentUser() operator: UserRow,
    @Query() range: DayRangeDto,
    @Res() response: Response,
  ): Promise<void> {
    return this.sendExport(operator, 'driver-totals', range, response);
  }

  private async sendExport(
    operator: UserRow,
    name: ExportName,
    range: DayRange,
    response: Response,
  ): Promise<void> {
    if (range.to < range.from) throw createRangeRefusal('to is before from');
    const chunks = await this.exporter.exportCsv(operator.id, name, range);
    // On an error `pipeline` breaks the connection, so a partial file never looks complete.
    await pipeline(chunks, response.attachment(getExportFileName(name, range))).catch(
      ignoreCancelledDownload,
    );
  }
}
