import type { Favourite, Page } from '@adey/core';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access';
import { UuidParam } from '../common/uuid-param';
import type { UserRow } from '../database/schema/users';
import { CreateFavouriteDto, UpdateFavouriteDto } from './favourites.dto';
import { FavouritesService } from './favourites.service';

@Controller('favourites')
@Access('passenger')
export class FavouritesController {
  constructor(private readonly favourites: FavouritesService) {}

  @Get()
  async listFavourites(@CurrentUser() user: UserRow): Promise<Page<Favourite>> {
    return { items: await this.favourites.listFavourites(user.id) };
  }

  @Post()
  createFavourite(
    @CurrentUser() user: UserRow,
    @Body() dto: CreateFavouriteDto,
  ): Promise<Favourite> {
    return this.favourites.createFavourite(user.id, dto);
  }

  @Patch(':id')
  updateFavourite(
    @CurrentUser() user: UserRow,
    @UuidParam('id') id: string,
    @Body() dto: UpdateFavouriteDto,
  ): Promise<Favourite> {
    return this.favourites.updateFavourite(user.id, id, dto);
  }

  @Delete(':id')
  deleteFavourite(@CurrentUser() user: UserRow, @UuidParam('id') id: string): Promise<Favourite> {
    return this.favourites.deleteFavourite(user.id, id);
  }
}
