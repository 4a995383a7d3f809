import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { portOf } from '#dev/ports';
import { GatewaySmsSender } from './gatewaySmsSender';

async function gatewayAnswering(status) {
  const requests = [];
  const gateway = createServer(async (request, reply) => {
    const { method, headers } = request;
    requests.push({ method, authorization: headers.authorization, body: await json(request) });
    reply.writeHead(status, { location: '/sign-in' }).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  return { url: `http://127.0.0.1:${portOf(gateway)}/messages`, token: 'secret', requests };
}

it('posts the number and the text to the gateway, with its token', async () => {
  const gateway = await gatewayAnswering(202);

  await new GatewaySmsSender(gateway).send('+12025550142', 'Clínica "Río": ¿sí?');

  expect(gateway.requests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer secret',
      body: { to: '+12025550142', text: 'Clínica "Río": ¿sí?' },
    },
  ]);
});

it.each([302, 401, 500])('fails when the gateway answers %i', async (status) => {
  const sender = new GatewaySmsSender(await gatewayAnswering(status));

  await expect(sender.send('+12025550142', 'Hello')).rejects.toThrow(`answered ${status}`);
});
