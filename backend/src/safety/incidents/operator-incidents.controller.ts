import type { IncidentDetail, OperatorIncident, Page } from '@adey/core';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../../auth/access';
import { PageQueryDto } from '../../common/pagination';
import { UuidParam } from '../../common/uuid-param';
import type { UserRow } from '../../database/schema/users';
import { CloseIncidentDto, IncidentNoteDto } from './incidents.dto';
import { OperatorIncidentsService } from './operator-incidents.service';

@Controller('operator/incidents')
@Access('operator')
export class OperatorIncidentsController {
  constructor(private readonly incidents: OperatorIncidentsService) {}

  @Get()
  async listOpenIncidents(): Promise<Page<OperatorIncident>> {
    return { items: await this.incidents.listOpenIncidents() };
  }

  @Get('closed')
  listClosedIncidents(@Query() { cursor }: PageQueryDto): Promise<Page<OperatorIncident>> {
    return this.incidents.listClosedIncidents(cursor);
  }

  @Get(':id')
  getIncident(@UuidParam('id') id: string): Promise<IncidentDetail> {
    return this.incidents.getIncidentDetail(id);
  }

  @Post(':id/take')
  @HttpCode(204)
  takeIncident(@CurrentUser() operator: UserRow, @UuidParam('id') id: string): Promise<void> {
    return this.incidents.takeIncident(operator.id, id);
  }

  @Post(':id/notes')
  @HttpCode(204)
  addNote(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') id: string,
    @Body() { text }: IncidentNoteDto,
  ): Promise<void> {
    return this.incidents.addNote(operator.id, id, text);
  }

  @Post(':id/close')
  @HttpCode(204)
  closeIncident(
    @CurrentUser() operator: UserRow,
    @UuidParam('id') id: string,
    @Body() dto: CloseIncidentDto,
  ): Promise<void> {
    return this.incidents.closeIncident(operator.id, id, dto);
  }
}
