import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { isIPv6 } from 'node:net';
import { callerOn } from '#turns/turns';

const IPV6_GROUPS = 8;

/** An IPv4 address, or the first half of an IPv6 one: a subscriber picks the other half freely. */
export function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/, '');

  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const omitted = Array.from({ length: IPV6_GROUPS - head.length - tail.length }, () => '0');
  return [...head, ...omitted, ...tail].slice(0, IPV6_GROUPS / 2).join(':');
}

export const CallerNetwork = createParamDecorator((_data, context) =>
  networkOf(context.switchToHttp().getRequest<FastifyRequest>().ip)
);

/** A `Caller` whose key is their network, for a visitor's work that waits for a turn. */
export const NetworkCaller = createParamDecorator((_data, context) => {
  const { socket, ip } = context.switchToHttp().getRequest<FastifyRequest>();
  return callerOn(socket, networkOf(ip));
});
