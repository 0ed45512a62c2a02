import type { DailyEarnings, Page } from '@adey/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import type { UserRow } from '../database/schema/users';
import { EarningsQueryDto } from './earnings.dto';
import { EarningsService } from './earnings.service';

@Controller('driver/earnings')
export class EarningsController {
  constructor(private readonly earnings: EarningsService) {}

  @Get()
  @Access('driver')
  listDailyEarnings(
    @CurrentUser() driver: UserRow,
    @Query() query: EarningsQueryDto,
  ): Promise<Page<DailyEarnings>> {
    return this.earnings.listDailyEarnings(driver.id, query.cursor);
  }
}
