import type { DeskOverview, Fleet } from '@adey/core';
import { Controller, Get } from '@nestjs/common';
import { Access } from '../auth/access';
import { FleetService } from './fleet.service';
import { OverviewService } from './overview.service';

@Controller('operator')
@Access('operator')
export class LiveDeskController {
  constructor(
    private readonly fleet: FleetService,
    private readonly overview: OverviewService,
  ) {}

  @Get('fleet')
  getFleet(): Promise<Fleet> {
    return this.fleet.getFleet();
  }

  @Get('overview')
  getOverview(): Promise<DeskOverview> {
    return this.overview.getOverview();
  }
}
