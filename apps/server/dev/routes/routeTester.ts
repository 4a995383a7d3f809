import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import type { OpenAPIObject } from '@nestjs/swagger';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { z } from 'zod';
import { bodyOf } from '../people/client';
import { takeSnapshot } from '../testing/snapshot';
import { startTestServer, type RunningServer } from '../testing/startTestServer';
import { TestServer } from '../testing/testServer';
import { assembleCast, type Cast } from './cast';
import { exampleFor, LOGO, LOGO_FILE_NAME, type Example } from './examples';

const routeSchema = z.tuple([z.enum(['GET', 'HEAD', 'POST', 'PUT', 'DELETE']), z.string()]);

/** A server on which any route can be tried, always from the same state. */
class RouteTester extends TestServer {
  running!: RunningServer;
  cast!: Cast;
  openApi!: OpenAPIObject;
  restore!: () => Promise<void>;

  async open(): Promise<void> {
    this.running = await startTestServer();
    this.url = this.running.url;
    await this.reset();
    // This logo belongs to no provider. Otherwise replacing that provider's logo would remove the file.
    await mkdir(join(this.running.mediaDir, 'logos'));
    await writeFile(join(this.running.mediaDir, 'logos', LOGO_FILE_NAME), LOGO);
    this.cast = await assembleCast(this);
    this.openApi = await bodyOf(this.visitor.get('/openapi.json'));
    this.restore = await takeSnapshot(this.running);
  }

  /** Whatever the request changed is then undone. */
  async call(
    caller: string,
    route: string,
    request = toRequest(route, exampleFor(route, this.cast))
  ): Promise<LightMyRequestResponse> {
    const headers = { ...this.cast.callers[caller]?.headers, ...request.headers };
    const reply = await this.running.app.inject({ ...request, headers });
    const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
    if (isWrite && reply.statusCode < 400) await this.restore();
    return reply;
  }
}

export function openRouteTester(): RouteTester {
  const tester = new RouteTester();
  beforeAll(() => tester.open());
  afterAll(() => tester.running.stop());
  return tester;
}

export function toRequest(route: string, { path, query, body }: Example): InjectOptions {
  const [method, pattern] = routeSchema.parse(route.split(' '));
  const address = pattern.replace(/\{(\w+)\}/g, (_placeholder, name: string) => path?.[name] ?? '');
  const url = `${address}?${new URLSearchParams(query).toString()}`;
  if (body === undefined) return { method, url };
  if (Buffer.isBuffer(body)) {
    return { method, url, headers: { 'content-type': UPLOAD_CONTENT_TYPE }, body };
  }
  const headers = { 'content-type': 'application/json' };
  return { method, url, headers, body: JSON.stringify(body) };
}
