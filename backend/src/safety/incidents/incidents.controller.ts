import type { Incident, Page } from '@adey/core';
import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import { Access, AllowSuspendedOnTrip, CurrentUser } from '../../auth/access';
import { LatLngDto } from '../../common/fields';
import type { UserRow } from '../../database/schema/users';
import { CreateIncidentDto } from './incidents.dto';
import { IncidentsService } from './incidents.service';

@Controller('incidents')
@Access('passenger', 'driver')
@AllowSuspendedOnTrip()
export class IncidentsController {
  constructor(private readonly incidents: IncidentsService) {}

  @Post()
  createIncident(@CurrentUser() user: UserRow, @Body() dto: CreateIncidentDto): Promise<Incident> {
    return this.incidents.createIncident(user, dto);
  }

  @Get('sos')
  async listOpenSos(@CurrentUser() user: UserRow): Promise<Page<Incident>> {
    return { items: await this.incidents.listOpenSos(user.id) };
  }

  @Put('sos/position')
  @HttpCode(204)
  updateSosPosition(@CurrentUser() user: UserRow, @Body() position: LatLngDto): Promise<void> {
    return this.incidents.updateSosPosition(user.id, position);
  }
}
