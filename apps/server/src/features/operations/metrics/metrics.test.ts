import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Config } from '#config/config';
import { DEADLINES } from '#database/deadlines';
import { takeDatabaseDown } from '#dev/databases';
import { Client } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { metricsOf } from '#dev/testing/metrics';
import { Roadblock } from '#dev/testing/roadblock';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard, showPushTo } from '#dev/testing/ward';
import { JobRunner } from '#jobs/jobRunner';
import { MetricsListener } from './metricsListener';

const UNDELIVERED = 'oldest_undelivered_high_alert_seconds';
const UNACKNOWLEDGED = 'oldest_unacknowledged_high_alert_seconds';

const server = serverForTests();

const metrics = () => metricsOf(server.running.app);
const minutesOf = async (name) => Math.floor((await metrics())[name] / 60);

function startServerWith(changes) {
  const config = { ...server.running.app.get(Config), ...changes };
  return startSecondServer(server.running, { config });
}

async function stopJobs() {
  await server.running.app.get(JobRunner).onModuleDestroy();
  onTestFinished(() => server.restart());
}

describe('After 20 minutes in which every send failed', () => {
  async function wardAfterOutage() {
    const ward = await openWard(server, '+12025550142');
    const admin = await ward.clinic.addStaff({ role: 'admin', phone: '+12025550143' });
    await server.setChannelsDown(['sms', 'email']);
    await ward.reportPain();
    for (const minutes of [1, 14, 1, 4]) await server.advance({ minutes });
    return { ...ward, admin };
  }

  it('the metrics show an alert that has reached nobody', async () => {
    await wardAfterOutage();

    expect(await minutesOf(UNDELIVERED)).toBe(20);
    expect(await minutesOf(UNACKNOWLEDGED)).toBe(20);
  });

  it.each(['sms', 'email'])('the metrics show %s failing', async (channel) => {
    const failures = `sends_total{channel="${channel}",outcome="failed"}`;
    const before = await metrics();

    await wardAfterOutage();

    const after = await metrics();
    expect(after[failures]).toBeGreaterThan(before[failures]);
    expect(after[`channel_failing{channel="${channel}"}`]).toBe(1);
  });

  it('administrators are told of both channels', async () => {
    const { admin } = await wardAfterOutage();

    const { body } = await admin.get('/failing-channels');

    expect(body).toMatchObject([{ channel: 'email' }, { channel: 'sms' }]);
  });

  it('the process is still ready, so the dashboard stays up', async () => {
    await wardAfterOutage();

    expect((await server.visitor.get('/ready')).status).toBe(200);
  });

  it('one text that goes leaves the alert delivered, but still unacknowledged', async () => {
    await wardAfterOutage();
    await server.setChannelsDown(['email']);

    await server.advance({ minutes: 1 });

    expect(await metrics()).toMatchObject({
      [UNDELIVERED]: 0,
      'channel_failing{channel="sms"}': 0,
    });
    expect(await minutesOf(UNACKNOWLEDGED)).toBe(21);
  });
});

describe('The waits', () => {
  it('are zero while nothing waits', async () => {
    const { clinic } = await openWard(server);
    await clinic.invite({ stageDay: 30 });

    expect(await metrics()).toMatchObject({
      [UNDELIVERED]: 0,
      [UNACKNOWLEDGED]: 0,
      planning_lateness_seconds: 0,
      database_up: 1,
    });
  });

  it('count an alert as delivered once a phone has shown its push', async () => {
    const { nurse, reportPain } = await openWard(server);
    await reportPain();

    await showPushTo(server, nurse);

    await server.setClock('2027-03-01T15:00:30Z');
    expect((await metrics())[UNDELIVERED]).toBe(0);
  });

  it('leave out an alert that has been acknowledged', async () => {
    const { nurse, patient, reportPain, alert } = await openWard(server);
    await reportPain();
    await nurse.acknowledge(patient, await alert());

    await server.advance({ minutes: 5 });

    expect(await metrics()).toMatchObject({ [UNDELIVERED]: 0, [UNACKNOWLEDGED]: 0 });
  });

  it('begin afresh for an alert that reopens, whatever was delivered before', async () => {
    const { nurse, patient, reportPain, alert } = await openWard(server);
    await reportPain();
    await server.advance({ minutes: 1 });
    await nurse.acknowledge(patient, await alert());
    await server.advance({ minutes: 60 });
    await server.setChannelsDown(['email']);

    await reportPain();

    await server.advance({ minutes: 3 });
    expect(await minutesOf(UNDELIVERED)).toBe(3);
  });

  it('include the oldest job that is due', async () => {
    await stopJobs();

    await server.sql(
      `select graphile_worker.add_job('forget_spent_jobs', run_at => now() - interval '7 minutes')`
    );

    expect(await minutesOf('oldest_due_job_seconds')).toBe(7);
    expect((await metrics()).jobs_running).toBe(0);
  });

  it('include the time since a midnight that has not been planned', async () => {
    await openWard(server);
    await stopJobs();

    await server.setClock('2027-03-02T05:40:00Z');

    expect(await minutesOf('planning_lateness_seconds')).toBe(40);
  });

  it('are missing, and not zero, while the database is away', async () => {
    const bringBack = await takeDatabaseDown(server.running.databaseUrl);

    const scraped = await metrics().finally(bringBack);

    await server.restart();
    expect(scraped.database_up).toBe(0);
    expect(scraped).not.toHaveProperty(UNDELIVERED);
  });

  it('are given up on in time for the scrape, if the database is slow', async () => {
    const app = await startServerWith({ databaseDeadlines: { ...DEADLINES, probeMs: 50 } });
    const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock alerts');

    const scraped = await metricsOf(app).finally(() => roadblock.lift());

    expect(scraped.database_up).toBe(0);
  });
});

describe('The metrics', () => {
  async function serveMetrics() {
    const app = await startServerWith({ metrics: { host: '127.0.0.1', port: 0 } });
    const scrape = async () => (await fetch(`${app.get(MetricsListener).url}/metrics`)).text();
    return { api: new Client(await app.getUrl()), scrape };
  }

  it('are served on their own port, with those of the process', async () => {
    const { scrape } = await serveMetrics();

    expect(await scrape()).toMatch(/^process_resident_memory_bytes \d+$/m);
  });

  it('are not on the port of the API', async () => {
    const { api } = await serveMetrics();

    expect((await api.get('/metrics')).status).toBe(404);
  });

  it('name a request by its pattern, and never by its address', async () => {
    const { enrolmentId } = await (await openClinic(server)).patient();
    const { api, scrape } = await serveMetrics();

    await api.get(`/keep-account/${enrolmentId}`);
    await api.get(`/nowhere/${enrolmentId}`);

    const scraped = await scrape();
    expect(scraped).toContain('requests_total{method="GET",route="/keep-account/:token",status=');
    expect(scraped).not.toContain(enrolmentId);
  });

  it('include every one that the alert rules name', async () => {
    const { api, scrape } = await serveMetrics();
    await api.get('/ready');
    const rules = await readFile('../../deploy/prometheus-rules.yml', 'utf8');

    const scraped = await scrape();

    const missing = rules.match(/mendalong_\w+/g).filter((name) => !scraped.includes(`\n${name}`));
    expect(missing).toEqual([]);
  });
});
