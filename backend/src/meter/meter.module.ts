import { Module } from '@nestjs/common';
import { MeterService } from './meter.service';
import { TrackRetentionService } from './track-retention.service';

@Module({ providers: [MeterService, TrackRetentionService], exports: [MeterService] })
export class MeterModule {}
