import type { Role } from '@adey/core';
import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Session } from './session.service';

/** `session` admits a verified contact, with or without an account. */
export type AccessRule = 'public' | 'session' | Role[];

export interface SuspensionException {
  tripIdParam?: string;
}

export interface AuthenticatedRequest extends Request {
  session: Session;
}

type RouteDecorator = ClassDecorator & MethodDecorator;

export const ACCESS_RULE_KEY = 'accessRule';
export const SUSPENSION_EXCEPTION_KEY = 'suspensionException';

function defineAccessRule(rule: AccessRule): RouteDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE_KEY, rule),
    ApiExtension('x-access', rule),
    ...(rule === 'public' ? [] : [ApiBearerAuth()]),
  );
}

/** Admits active accounts that have one of `roles`. A route with no access rule admits nobody. */
export function Access(...roles: Role[]): RouteDecorator {
  return defineAccessRule(roles);
}

export function Public(): RouteDecorator {
  return defineAccessRule('public');
}

/** Admits any session, including one with no account or a suspended one. */
export function AnySession(): RouteDecorator {
  return defineAccessRule('session');
}

/**
 * Also admits a suspended user while a trip of hers is `in_progress`. With `tripIdParam`, that
 * path parameter must be the id of that trip.
 */
export function AllowSuspendedOnTrip(tripIdParam?: string): RouteDecorator {
  return SetMetadata<string, SuspensionException>(SUSPENSION_EXCEPTION_KEY, { tripIdParam });
}

export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session.user,
);
