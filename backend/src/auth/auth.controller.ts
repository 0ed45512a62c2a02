import type { VerifyResponse } from '@adey/core';
import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { DatabaseService } from '../database/database.service';
import { AnySession, CurrentSession, Public } from './access';
import { RequestCodeDto, VerifyCodeDto } from './auth.dto';
import { SessionService, type Session } from './session.service';
import { SignInCodeService } from './sign-in-code.service';
import { createSuspendedRefusal, findUserByContact } from './user.queries';
import { toUserView } from './user.view';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly sessions: SessionService,
    private readonly database: DatabaseService,
  ) {}

  @Post('request-code')
  @HttpCode(HttpStatus.OK)
  @Public()
  @UseGuards(ThrottlerGuard)
  async requestCode(@Body() { contact, language }: RequestCodeDto): Promise<object> {
    await this.codes.sendCode(contact, language);
    return {};
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @Public()
  @UseGuards(ThrottlerGuard)
  async verifyCode(@Body() { contact, code }: VerifyCodeDto): Promise<VerifyResponse> {
    await this.codes.consumeCode(contact, code);
    const user = await findUserByContact(this.database.db, contact);
    if (user?.status === 'suspended') throw createSuspendedRefusal();
    return { token: await this.sessions.createSession(contact), user: user && toUserView(user) };
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.OK)
  @AnySession()
  async signOut(@CurrentSession() session: Session): Promise<object> {
    await this.sessions.signOut(session);
    return {};
  }
}
