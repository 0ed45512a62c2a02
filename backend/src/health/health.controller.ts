import type { Health, PublicConfig } from '@adey/core';
import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from '../auth/access';
import { Adapters } from '../common/adapters';
import { Settings } from '../common/settings';
import { DatabaseService } from '../database/database.service';

@Controller()
@Public()
export class HealthController {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly adapters: Adapters,
  ) {}

  @Get('health')
  async getHealth(): Promise<Health> {
    await this.database.db.execute(sql`select 1`);
    return { now: this.adapters.clock.now().toISOString() };
  }

  @Get('config')
  getConfig(): PublicConfig {
    return {
      smsEnabled: this.adapters.sms !== undefined,
      emergencyNumbers: this.settings.emergencyNumbers,
    };
  }
}
