import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RealtimeService } from '../realtime/realtime.service';
import { parsePosition } from './parse-position';
import { PositionWriterService } from './position-writer.service';

/** Listens on the socket itself, to keep Nest's per-message pipeline off the hottest path. */
@Injectable()
export class PresenceGateway implements OnModuleInit {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly positionWriter: PositionWriterService,
  ) {}

  onModuleInit(): void {
    this.realtime.connectionHook.addListener((socket, { id: driverId, role }) => {
      if (role !== 'driver') return;
      socket.on('position', (payload, acknowledge) => {
        const position = parsePosition(payload);
        if (!position) return;
        this.positionWriter.queuePosition(
          driverId,
          position,
          typeof acknowledge === 'function' ? acknowledge : undefined,
        );
      });
    });
  }
}
