import type { AuditEntry, Page } from '@adey/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access';
import { AuditLogService } from './audit-log.service';
import { AuditQueryDto } from './operator.dto';

@Controller('operator/audit-log')
@Access('operator')
export class AuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  listEntries(@Query() query: AuditQueryDto): Promise<Page<AuditEntry>> {
    return this.auditLog.listEntries(query);
  }
}
