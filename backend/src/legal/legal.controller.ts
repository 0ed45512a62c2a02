import type { Language } from '@adey/core';
import { Controller, Get, Query, Req } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Request } from 'express';
import { Public } from '../auth/access';
import { Settings } from '../common/settings';
import { renderLegalPage } from './legal-page';
import { LegalPageQueryDto } from './legal.dto';

function selectLanguage({ lang }: LegalPageQueryDto, request: Request): Language {
  return lang ?? (request.acceptsLanguages('en', 'am') === 'am' ? 'am' : 'en');
}

@Controller()
@Public()
@ApiProduces('text/html')
export class LegalController {
  constructor(private readonly settings: Settings) {}

  @Get('privacy')
  getPrivacyPage(@Query() query: LegalPageQueryDto, @Req() request: Request): string {
    return renderLegalPage(
      'privacy',
      selectLanguage(query, request),
      this.settings.emergencyNumbers.desk,
    );
  }

  @Get('delete-account')
  getDeletionPage(@Query() query: LegalPageQueryDto, @Req() request: Request): string {
    return renderLegalPage(
      'delete-account',
      selectLanguage(query, request),
      this.settings.emergencyNumbers.desk,
    );
  }
}
