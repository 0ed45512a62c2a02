import type { Quote } from '@adey/core';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Access } from '../auth/access';
import { QuotesService } from './quotes.service';
import { QuoteDto } from './trips.dto';

@Controller('quotes')
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Access('passenger', 'operator')
  createQuote(@Body() body: QuoteDto): Promise<Quote> {
    return this.quotes.createQuote(body);
  }
}
