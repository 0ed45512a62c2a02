import type { FareConfig } from '@adey/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import type { UserRow } from '../database/schema/users';
import { FaresService } from '../fares/fares.service';
import { FareSettingsService } from './fare-settings.service';
import { FareChangeDto } from './operator.dto';

@Controller('operator/fares')
@Access('operator')
export class FareSettingsController {
  constructor(
    private readonly fares: FaresService,
    private readonly fareSettings: FareSettingsService,
  ) {}

  @Get()
  getFareConfig(): Promise<FareConfig> {
    return this.fares.getFareConfig();
  }

  @Put()
  changeRates(
    @CurrentUser() operator: UserRow,
    @Body() change: FareChangeDto,
  ): Promise<FareConfig> {
    return this.fareSettings.changeRates(operator.id, change);
  }
}
