-- One patient's record as the first release stored it. Frozen: a migration has to fit these rows.
do $$
declare
  provider uuid := gen_random_uuid();
  nurse uuid := gen_random_uuid();
  patient uuid := gen_random_uuid();
  pathway uuid := gen_random_uuid();
  pathway_version uuid := gen_random_uuid();
  stage uuid := gen_random_uuid();
  article uuid := gen_random_uuid();
  task uuid := gen_random_uuid();
  assessment uuid := gen_random_uuid();
  enrolment uuid := gen_random_uuid();
  alert uuid := gen_random_uuid();
  monday date := '2027-03-01';
  noon timestamptz := '2027-03-01T17:00:00Z';
begin
  insert into providers (id, name, time_zone, country, care_team_phone, emergency_phone, monitoring_hours)
  values (provider, 'Alder Orthopaedics', 'America/New_York', 'US', '+12025550188', '911', 'Weekdays');

  insert into users (id, provider_id, role, status, name, email, date_of_birth, password_hash, created_at)
  values
    (nurse, provider, 'staff', 'active', 'Priya Shah', 'priya@example.test', null, 'hash', noon),
    (patient, provider, 'patient', 'active', 'Ben Ito', 'ben@example.test', '1952-04-17', 'hash', noon);
  insert into consents (user_id, version, accepted_at) values (patient, 1, noon);
  insert into sessions (token_hash, user_id, expires_at) values ('hash', patient, noon);

  insert into pathways (id, provider_id, name, treatment) values (pathway, provider, 'Knee', 'Surgery');
  insert into pathway_versions values (pathway_version, pathway, noon);
  update pathways set version_id = pathway_version;
  insert into stages values (pathway_version, stage, 'At home', 0);
  insert into content_items
  values (pathway_version, article, stage, 0, 'article', 'Your wound', 'Keep it dry.', 0, null, '{}', '', '');
  insert into task_templates
  values (pathway_version, task, stage, 0, 'Ankle pumps', '', null, 'daily', 0, 13, false);
  insert into assessments values (pathway_version, assessment, stage, 0, 'Pain check', '[]', '[]', 0, null);

  insert into enrolments (
    id, provider_id, patient_id, pathway_id, assigned_staff_id, status,
    start_date, created_at, joined_at, planned_through
  )
  values (enrolment, provider, patient, pathway, nurse, 'active', monday, noon, noon, monday);
  insert into invites (user_id, enrolment_id, purpose, channel, state, expires_at)
  values (patient, enrolment, 'patient', 'email', 'accepted', noon);
  insert into care_circle_members (enrolment_id, invited_name, channel, address, relation)
  values (enrolment, 'Ada Ito', 'email', 'ada@example.test', 'Daughter');

  insert into task_instances (enrolment_id, due_date, template_id, version_id, state, is_only_turn, note)
  values (enrolment, monday, task, pathway_version, 'skipped', false, 'Too sore');
  insert into content_releases (enrolment_id, content_item_id, released_on) values (enrolment, article, monday);
  insert into assessment_responses (enrolment_id, id, version_id, assessment_id, due_date, answers, score, submitted_at)
  values (enrolment, gen_random_uuid(), pathway_version, assessment, monday, '{}', 9, noon);
  insert into measurements (enrolment_id, id, type, value, started_at, date, source, changed_at)
  values (enrolment, gen_random_uuid(), 'weight', 71.5, noon, monday, 'manual', noon);

  insert into alerts (id, enrolment_id, rule, created_at)
  values (alert, enrolment, jsonb_build_object('id', gen_random_uuid(), 'severity', 'high'), noon);
  insert into alert_breaches (alert_id, value, occurred_at) values (alert, 9, noon);
  insert into updates (enrolment_id, client_id, author_id, audience, body, created_at)
  values (enrolment, gen_random_uuid(), nurse, 'circle', 'Out of surgery', noon);
  insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
  values (provider, nurse, enrolment, 'change', 'enrolment', noon);
end $$;
