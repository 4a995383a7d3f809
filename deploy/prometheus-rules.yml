# Alert rules for Prometheus. They expect every server process in a scrape job named "mendalong".
# Wake someone for "page". A "ticket" can wait for working hours. See docs/operations.md.
#
# Every process reports the same figures from the database, so those rules take the maximum.
groups:
  - name: mendalong
    rules:
      - alert: HighAlertUndelivered
        expr: max(mendalong_oldest_undelivered_high_alert_seconds) > 5 * 60
        labels: { severity: page }
        annotations:
          summary: A high alert has reached nobody for {{ $value | humanizeDuration }}.
          action: Phone the clinic first. Then check the SMS gateway and the mail server.

      - alert: HighAlertUnacknowledged
        expr: max(mendalong_oldest_unacknowledged_high_alert_seconds) > 35 * 60
        labels: { severity: page }
        annotations:
          summary: Nobody has acknowledged a high alert for {{ $value | humanizeDuration }}.
          action: Phone the clinic. Two escalations have gone unanswered.

      - alert: ChannelFailing
        expr: max by (channel) (mendalong_channel_failing) == 1
        for: 5m
        labels: { severity: page }
        annotations:
          summary: No message is going by {{ $labels.channel }}.
          action: Check the gateway or mail server, its credit and its credentials.

      - alert: ManySendsFailing
        expr: |
          sum by (instance, channel) (increase(mendalong_sends_total{outcome="failed"}[15m])) > 20
          and
          sum by (instance, channel) (increase(mendalong_sends_total{outcome="failed"}[15m]))
            / sum by (instance, channel) (increase(mendalong_sends_total[15m])) > 0.5
        for: 5m
        labels: { severity: ticket }
        annotations:
          summary: Most sends by {{ $labels.channel }} are failing on {{ $labels.instance }}.
          action: Check that process's settings, and the gateway's rate limit.

      - alert: NoProcessUp
        expr: absent(up{job="mendalong"} == 1)
        for: 2m
        labels: { severity: page }
        annotations:
          summary: No server process answers, so no alert is raised or delivered.
          action: Read the log. During an upgrade, a migration may still be running.

      - alert: DatabaseUnreadable
        expr: max(mendalong_database_up) == 0
        for: 2m
        labels: { severity: page }
        annotations:
          summary: No process can read the database, so the waits of high alerts are unknown.
          action: Check PostgreSQL, and look for a long lock.

      - alert: AlertDeliveryStopped
        expr: max(mendalong_alert_delivery_running) == 0
        for: 1m
        labels: { severity: page }
        annotations:
          summary: No process is delivering high alerts.
          action: Look for "Alert delivery failed" in the log, and restart the processes.

      - alert: JobsStopped
        expr: max(mendalong_jobs_running) == 0
        for: 5m
        labels: { severity: page }
        annotations:
          summary: No process is running jobs, so no invite or sign-in code is sent.
          action: Look for "Job runner fault" in the log, and restart the processes.

      - alert: PlanningLate
        expr: max(mendalong_planning_lateness_seconds) > 60 * 60
        labels: { severity: page }
        annotations:
          summary: Midnight's planning and its alerts are {{ $value | humanizeDuration }} late.
          action: Look for "Job failed" in the log, with the job begin_new_days.

      - alert: RequestsFailing
        expr: |
          sum(rate(mendalong_requests_total{status=~"5..", route!~"/health|/ready"}[5m]))
            / sum(rate(mendalong_requests_total{route!~"/health|/ready|/reachable"}[5m])) > 0.05
        for: 10m
        labels: { severity: page }
        annotations:
          summary: '{{ $value | humanizePercentage }} of requests are failing.'
          action: Find the route and the error in the log.

      - alert: ProcessUnhealthy
        expr: |
          up{job="mendalong"} == 0 or mendalong_database_up == 0
            or mendalong_jobs_running == 0 or mendalong_alert_delivery_running == 0
        for: 10m
        labels: { severity: ticket }
        annotations:
          summary: '{{ $labels.instance }} is down, or is not doing all of its work.'
          action: Read its log, and restart it.

      - alert: JobsWaiting
        expr: max(mendalong_oldest_due_job_seconds) > 30 * 60
        labels: { severity: ticket }
        annotations:
          summary: A job has been due for {{ $value | humanizeDuration }}.
          action: Look for a slow gateway or mail server, or add a process.
