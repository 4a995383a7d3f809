import type { Role } from '@mendalong/shared/contracts/profile';
import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';

export const MEMBERS: Role[] = ['patient', 'carer'];
export const STAFF: Role[] = ['staff', 'admin'];
export const ADMINS: Role[] = ['admin'];
export const EVERYONE: Role[] = [...MEMBERS, ...STAFF];

type AccessRule = 'public' | { roles: Role[]; needsConsent: boolean };

export const Access = Reflector.createDecorator<AccessRule>();

/** For the few routes that still serve an app that is too old. */
export const AllowOldApps = Reflector.createDecorator<void, true>({ transform: () => true });

export function AllowPublic(): MethodDecorator {
  return Access('public');
}

export function Allow(roles: Role[]): MethodDecorator {
  return applyDecorators(Access({ roles, needsConsent: true }), ApiBearerAuth());
}

/** For the few routes that someone needs in order to give, or withhold, their consent. */
export function AllowBeforeConsent(): MethodDecorator {
  return applyDecorators(Access({ roles: EVERYONE, needsConsent: false }), ApiBearerAuth());
}
