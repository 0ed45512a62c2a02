import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { DatabaseService } from '../database/database.service';
import { Adapters } from './adapters';
import { Clock } from './clock';
import { DrainService } from './drain.service';
import { InputValidationPipe } from './input-validation.pipe';
import { RefusalFilter } from './refusal.filter';
import { Settings } from './settings';
import { SweeperService } from './sweeper.service';

@Module({})
export class CommonModule {
  static register(settings: Settings, adapters: Adapters): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Adapters, useValue: adapters },
        { provide: Clock, useValue: adapters.clock },
        { provide: APP_FILTER, useClass: RefusalFilter },
        { provide: APP_PIPE, useClass: InputValidationPipe },
        DatabaseService,
        DrainService,
        SweeperService,
      ],
      exports: [Settings, Adapters, Clock, DatabaseService, SweeperService],
    };
  }
}
