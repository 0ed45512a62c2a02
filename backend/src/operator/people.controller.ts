import type { Application, Page, Person, PersonDetail, RatingRecord } from '@adey/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access';
import { PageQueryDto } from '../common/pagination';
import { UuidParam } from '../common/uuid-param';
import { PeopleQueryDto } from './operator.dto';
import { PeopleService } from './people.service';

@Controller('operator')
@Access('operator')
export class PeopleController {
  constructor(private readonly people: PeopleService) {}

  @Get('applications')
  listPendingApplications(@Query() { cursor }: PageQueryDto): Promise<Page<Application>> {
    return this.people.listPendingApplications(cursor);
  }

  @Get('drivers')
  listDrivers(@Query() query: PeopleQueryDto): Promise<Page<Person>> {
    return this.people.listPeople('driver', query);
  }

  @Get('passengers')
  listPassengers(@Query() query: PeopleQueryDto): Promise<Page<Person>> {
    return this.people.listPeople('passenger', query);
  }

  @Get('operators')
  listOperators(@Query() query: PeopleQueryDto): Promise<Page<Person>> {
    return this.people.listPeople('operator', query);
  }

  @Get('users/:id')
  getPerson(@UuidParam('id') userId: string): Promise<PersonDetail> {
    return this.people.getPerson(userId);
  }

  @Get('users/:id/ratings')
  listReceivedRatings(
    @UuidParam('id') userId: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<Page<RatingRecord>> {
    return this.people.listReceivedRatings(userId, cursor);
  }
}
