import type { OpenPreOrder, Page, Trip } from '@adey/core';
import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { PageQueryDto } from '../common/pagination';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { PreOrdersService } from './pre-orders.service';

@Controller()
@Access('driver')
export class PreOrdersController {
  constructor(private readonly preOrders: PreOrdersService) {}

  @Get('driver/pre-orders')
  listOpenPreOrders(
    @CurrentUser() driver: UserRow,
    @Query() query: PageQueryDto,
  ): Promise<Page<OpenPreOrder>> {
    return this.preOrders.listOpenPreOrders(driver.id, query);
  }

  @Post('trips/:id/claim')
  @HttpCode(HttpStatus.OK)
  claimPreOrder(@CurrentUser() driver: UserRow, @UuidParam('id') tripId: string): Promise<Trip> {
    return this.preOrders.claimPreOrder(driver.id, tripId);
  }
}
