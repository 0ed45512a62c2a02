import { Controller, HttpCode, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { BlocksService } from './blocks.service';

@Controller('trips/:id/block')
@Access('passenger', 'driver')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Post()
  @HttpCode(204)
  blockOtherParty(@CurrentUser() user: UserRow, @UuidParam('id') tripId: string): Promise<void> {
    return this.blocks.blockOtherParty(user.id, tripId);
  }
}
