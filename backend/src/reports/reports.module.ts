import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { PlacesModule } from '../places/places.module';
import { ExportService } from './export.service';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [AuditModule, PlacesModule],
  controllers: [ReportsController],
  providers: [ReportsService, ExportService],
})
export class ReportsModule {}
