import { MINUTE_MS } from '@adey/core';
import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerModule } from '@nestjs/throttler';
import { createSecretKey } from 'node:crypto';
import { Settings } from '../common/settings';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { IdentityCacheService } from './identity-cache.service';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';

@Global()
@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        // Given a string, jsonwebtoken first tries to parse it as a public key on every request.
        secret: createSecretKey(settings.jwtSecret, 'utf8'),
        signOptions: { algorithm: 'HS256', noTimestamp: true },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    ThrottlerModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => [
        { ttl: MINUTE_MS, limit: settings.authRequestsPerIpPerMinute, setHeaders: false },
      ],
    }),
  ],
  controllers: [AuthController],
  providers: [
    IdentityCacheService,
    SessionService,
    SignInCodeService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [IdentityCacheService, SessionService, SignInCodeService],
})
export class AuthModule {}
