import type { Role } from '@adey/core';
import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Identity } from './identity-cache.service';
import type { Session } from './session.service';

/** `session` admits a verified contact, with or without an account. */
export type AccessRule = 'public' | 'session' | Role[];

export interface SuspensionException {
  tripIdParam?: string;
}

export interface AuthenticatedRequest extends Request {
  identity: Identity;
  /** Certain to be set only for a handler that takes `CurrentSession` or `CurrentUser`. */
  session: Session;
}

type RouteDecorator = ClassDecorator & MethodDecorator;

export const ACCESS_RULE_KEY = 'accessRule';
export const SUSPENSION_EXCEPTION_KEY = 'suspensionException';
export const NEEDS_SESSION_KEY = 'needsSession';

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

/** Makes the guard read the session from the database for this handler. */
const markNeedsSession: ParameterDecorator = (prototype, handlerName) => {
  Reflect.defineMetadata(NEEDS_SESSION_KEY, true, Reflect.get(prototype, String(handlerName)));
};

/** The user's id and role, which the guard often knows without a query. */
export const CurrentIdentity = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().identity,
);

export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
  [markNeedsSession],
);

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session.user,
  [markNeedsSession],
);
