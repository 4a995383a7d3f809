-- Written by the server of release 0.1.0 at migration 022, on Margaret's second day. Never edit it.

with fill_address_changes as (insert into address_changes (user_id, channel, address, code_hash, tries, expires_at) overriding system value values
  ('1bc47747-8661-4a7b-a834-ab18302a4b1b', 'email', 'margaret.new@example.test', NULL, '0', '2027-03-02 15:10:02.205+00')
),
fill_alert_breaches as (insert into alert_breaches (id, alert_id, entry_id, value, value_label, occurred_at, baseline_entry_id, entry_change) overriding system value values
  ('22bd0614-2001-45c5-b550-45fdb0baedfa', '953f7ed0-70f8-4daa-8ba2-0bf1c645bba1', NULL, '0', NULL, '2027-03-01 15:00:01.362+00', NULL, NULL),
  ('259e76c8-9458-456d-aba9-263ab1b9493b', '2f99f34f-7cb3-4607-ab82-05be4fa54bc0', '0b97459d-aa25-4f80-955a-b983706f43bd', '8', NULL, '2027-03-01 15:00:01.386+00', NULL, NULL),
  ('29157e15-f9a5-4a88-a6dc-3ec952dd3b24', '72c607b0-3232-44e0-9d9a-2bee80a4e4d2', NULL, '0', NULL, '2027-03-02 15:00:01.74+00', NULL, NULL),
  ('216d9d99-11e5-4e3e-b09f-c8788c4055ea', 'f302ae2a-5b3c-498e-a2f1-d2d6a9890b0b', 'b255f5d1-b844-4181-a5e5-28a76aeff249', '9', NULL, '2027-03-02 15:00:02.049+00', NULL, NULL)
),
fill_alert_calls as (insert into alert_calls (id, alert_id, user_id, reason, began_at, push_due_at, push_outcome, push_at, push_id, fallback_due_at, fallback_outcome, fallback_at) overriding system value values
  ('0cb19c6b-f6a6-4c5c-9a1a-2bd75b2148de', '2f99f34f-7cb3-4607-ab82-05be4fa54bc0', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'assigned', '2027-03-01 15:00:01.411+00', NULL, 'push_sent', '2027-03-01 15:00:01.45+00', '72953fa9-4717-493f-8369-c82bac638334', NULL, NULL, NULL),
  ('18b0dfca-bd91-429b-a9b4-620d0ef443da', 'f302ae2a-5b3c-498e-a2f1-d2d6a9890b0b', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'assigned', '2027-03-02 15:00:02.069+00', NULL, 'push_sent', '2027-03-02 15:00:02.321+00', 'b0afb35c-b1f6-4647-a8b2-4dcf61892c03', '2027-03-02 15:00:47.069+00', NULL, NULL)
),
fill_alert_escalations as (insert into alert_escalations (alert_id, due_at) overriding system value values
  ('f302ae2a-5b3c-498e-a2f1-d2d6a9890b0b', '2027-03-02 15:15:02.065+00')
),
fill_alert_rules as (insert into alert_rules (version_id, id, "position", watch, operator, threshold, severity, advice) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', '418d319f-0bcd-4a0c-8ea9-fdb83662e66a', '0', '{"kind": "answer", "questionId": "ba47e800-77c4-402c-b173-650aaee74d2f", "assessmentId": "d728f6c5-1293-4ece-a64d-238e03f51f6c"}', 'gt', '7', 'high', 'Contact your care team today.'),
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', '6f5b26f2-d649-4078-a672-d225ce1880a5', '1', '{"kind": "reading", "field": "weight"}', 'gt', '90', 'medium', ''),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', '418d319f-0bcd-4a0c-8ea9-fdb83662e66a', '0', '{"kind": "answer", "questionId": "ba47e800-77c4-402c-b173-650aaee74d2f", "assessmentId": "d728f6c5-1293-4ece-a64d-238e03f51f6c"}', 'gt', '7', 'high', 'Contact your care team today.'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', '6f5b26f2-d649-4078-a672-d225ce1880a5', '1', '{"kind": "reading", "field": "weight"}', 'gt', '90', 'medium', '')
),
fill_alerts as (insert into alerts (id, enrolment_id, rule, subject, state, created_at, handled_by, handled_at, seen_through, note) overriding system value values
  ('953f7ed0-70f8-4daa-8ba2-0bf1c645bba1', '67225013-051b-492f-9f42-85a41c43e635', '{"id": "00000000-0000-4000-8000-000000000060", "watch": {"kind": "adherence"}, "advice": "", "operator": "lt", "severity": "low", "threshold": 60}', NULL, 'open', '2027-03-01 15:00:01.363+00', NULL, NULL, NULL, NULL),
  ('2f99f34f-7cb3-4607-ab82-05be4fa54bc0', '67225013-051b-492f-9f42-85a41c43e635', '{"id": "418d319f-0bcd-4a0c-8ea9-fdb83662e66a", "watch": {"kind": "answer", "questionId": "ba47e800-77c4-402c-b173-650aaee74d2f", "assessmentId": "d728f6c5-1293-4ece-a64d-238e03f51f6c"}, "advice": "Contact your care team today.", "operator": "gt", "severity": "high", "threshold": 7}', 'How bad is your pain?', 'resolved', '2027-03-01 15:00:01.406+00', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '2027-03-01 15:00:01.472+00', '2027-03-01 15:00:01.386+00', 'Phoned the patient.'),
  ('72c607b0-3232-44e0-9d9a-2bee80a4e4d2', '97972a77-358b-4079-95d5-6534317dd998', '{"id": "00000000-0000-4000-8000-000000000060", "watch": {"kind": "adherence"}, "advice": "", "operator": "lt", "severity": "low", "threshold": 60}', NULL, 'open', '2027-03-02 15:00:01.74+00', NULL, NULL, NULL, NULL),
  ('f302ae2a-5b3c-498e-a2f1-d2d6a9890b0b', '97972a77-358b-4079-95d5-6534317dd998', '{"id": "418d319f-0bcd-4a0c-8ea9-fdb83662e66a", "watch": {"kind": "answer", "questionId": "ba47e800-77c4-402c-b173-650aaee74d2f", "assessmentId": "d728f6c5-1293-4ece-a64d-238e03f51f6c"}, "advice": "Contact your care team today.", "operator": "gt", "severity": "high", "threshold": 7}', 'How bad is your pain?', 'open', '2027-03-02 15:00:02.064+00', NULL, NULL, NULL, NULL)
),
fill_assessment_responses as (insert into assessment_responses (enrolment_id, id, version_id, assessment_id, due_date, closes_turn, answers, score, submitted_at, submitted_by) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', '0b97459d-aa25-4f80-955a-b983706f43bd', 'ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'd728f6c5-1293-4ece-a64d-238e03f51f6c', '2027-03-01', 'true', '{"ba47e800-77c4-402c-b173-650aaee74d2f": 8}', '8', '2027-03-01 15:00:01.386+00', '1bc47747-8661-4a7b-a834-ab18302a4b1b'),
  ('97972a77-358b-4079-95d5-6534317dd998', 'b255f5d1-b844-4181-a5e5-28a76aeff249', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', 'd728f6c5-1293-4ece-a64d-238e03f51f6c', '2027-03-02', 'true', '{"ba47e800-77c4-402c-b173-650aaee74d2f": 9}', '9', '2027-03-02 15:00:02.049+00', '918d9f52-60ad-478f-b704-0ef02fd8c9dd')
),
fill_assessments as (insert into assessments (version_id, id, stage_id, "position", title, questions, conversion, due_day_offset, repeat) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'd728f6c5-1293-4ece-a64d-238e03f51f6c', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'Pain check', '[{"id": "ba47e800-77c4-402c-b173-650aaee74d2f", "text": "How bad is your pain?", "type": "scale", "weight": 1, "lowLabel": "No pain", "required": true, "highLabel": "Worst pain"}]', '[]', '1', '{"every": "day", "lastDay": 3}'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', 'd728f6c5-1293-4ece-a64d-238e03f51f6c', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'Pain check', '[{"id": "ba47e800-77c4-402c-b173-650aaee74d2f", "text": "How bad is your pain?", "type": "scale", "weight": 1, "lowLabel": "No pain", "required": true, "highLabel": "Worst pain"}]', '[]', '1', '{"every": "day", "lastDay": 3}')
),
fill_audit_log as (insert into audit_log (id, provider_id, actor_id, enrolment_id, action, subject, occurred_at) overriding system value values
  ('1', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'enrolment', '2027-03-01 15:00:00.614+00'),
  ('2', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'enrolment', '2027-03-01 15:00:00.853+00'),
  ('3', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'circle', '2027-03-01 15:00:00.878+00'),
  ('4', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'circle', '2027-03-01 15:00:01.078+00'),
  ('5', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '97972a77-358b-4079-95d5-6534317dd998', 'change', 'enrolment', '2027-03-01 15:00:01.111+00'),
  ('6', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '918d9f52-60ad-478f-b704-0ef02fd8c9dd', '97972a77-358b-4079-95d5-6534317dd998', 'change', 'enrolment', '2027-03-01 15:00:01.299+00'),
  ('7', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.355+00'),
  ('8', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.397+00'),
  ('9', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'read', 'alerts', '2027-03-01 15:00:01.449+00'),
  ('10', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'alerts', '2027-03-01 15:00:01.47+00'),
  ('11', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.489+00'),
  ('12', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.523+00'),
  ('13', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'thresholds', '2027-03-01 15:00:01.537+00'),
  ('14', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.551+00'),
  ('15', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.566+00'),
  ('16', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'updates', '2027-03-01 15:00:01.579+00'),
  ('17', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'read', 'updates', '2027-03-01 15:00:01.613+00'),
  ('18', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.632+00'),
  ('19', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-01 15:00:01.646+00'),
  ('20', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '918d9f52-60ad-478f-b704-0ef02fd8c9dd', '97972a77-358b-4079-95d5-6534317dd998', 'change', 'entries', '2027-03-02 15:00:02.057+00'),
  ('21', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '97972a77-358b-4079-95d5-6534317dd998', 'change', 'plan', '2027-03-02 15:00:02.087+00'),
  ('22', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'education', '2027-03-02 15:00:02.117+00'),
  ('23', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'updates', '2027-03-02 15:00:02.139+00'),
  ('24', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '37bc02ee-aaec-4555-ba88-083ad7c10dd7', 'change', 'enrolment', '2027-03-02 15:00:02.168+00'),
  ('25', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', 'change', 'entries', '2027-03-02 15:00:02.297+00')
),
fill_care_circle_members as (insert into care_circle_members (id, sequence, enrolment_id, user_id, invited_name, channel, address, relation, can_complete_tasks, state) overriding system value values
  ('9d5ce17d-f889-4560-9cab-2242906c6eb8', '1', '67225013-051b-492f-9f42-85a41c43e635', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', 'Grace Okafor', 'email', 'ada@example.test', 'child', 'true', 'active')
),
fill_consents as (insert into consents (user_id, version, accepted_at) overriding system value values
  ('e5d6bb66-5b6a-42be-b777-cb4f88538568', '1', '2027-03-01 15:00:00.473+00'),
  ('9f603e21-a69f-4e4f-8064-67140707f42c', '1', '2027-03-01 15:00:00.532+00'),
  ('1bc47747-8661-4a7b-a834-ab18302a4b1b', '1', '2027-03-01 15:00:00.869+00'),
  ('07987a61-3d9a-450e-ad38-e95f31b7a4c0', '1', '2027-03-01 15:00:01.098+00'),
  ('918d9f52-60ad-478f-b704-0ef02fd8c9dd', '1', '2027-03-01 15:00:01.318+00')
),
fill_content_items as (insert into content_items (version_id, id, stage_id, "position", kind, title, body, release_day_offset, media_id, steps, repetitions, captions) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'd40ba31d-269e-43a3-969e-540d00b7db05', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'article', 'Caring for your wound', 'Keep the dressing dry.', '1', NULL, '{}', '', ''),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', 'd40ba31d-269e-43a3-969e-540d00b7db05', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'article', 'Caring for your wound', 'Keep the dressing dry.', '1', NULL, '{}', '', ''),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', 'b919c6f9-dafa-4da6-83a5-8d0a244c162b', '4cb18268-6cb5-4783-a998-2fe956716432', '1', 'video', 'Heel slides', 'Keep the dressing dry.', '1', '35d346d7-f9b1-4bc4-90da-c250643a04dd', '{"Slide your heel."}', '', '')
),
fill_content_questions as (insert into content_questions (enrolment_id, id, content_item_id, words, asked_at, answer, answered_by, answered_at) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', 'e2e02fa4-1406-45a7-bd65-727f16f46b77', 'd40ba31d-269e-43a3-969e-540d00b7db05', 'How long for?', '2027-03-01 15:00:01.543+00', 'Ten days.', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '2027-03-02 15:00:02.129+00')
),
fill_content_reads as (insert into content_reads (enrolment_id, content_item_id, user_id) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', 'd40ba31d-269e-43a3-969e-540d00b7db05', '07987a61-3d9a-450e-ad38-e95f31b7a4c0')
),
fill_content_releases as (insert into content_releases (enrolment_id, content_item_id, released_on, status, status_changed_at, needs_answer, is_withdrawn) overriding system value values
  ('97972a77-358b-4079-95d5-6534317dd998', 'd40ba31d-269e-43a3-969e-540d00b7db05', '2027-03-01', 'not_opened', NULL, 'false', 'false'),
  ('97972a77-358b-4079-95d5-6534317dd998', 'b919c6f9-dafa-4da6-83a5-8d0a244c162b', '2027-03-02', 'not_opened', NULL, 'false', 'false'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'b919c6f9-dafa-4da6-83a5-8d0a244c162b', '2027-03-02', 'not_opened', NULL, 'false', 'false'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'd40ba31d-269e-43a3-969e-540d00b7db05', '2027-03-01', 'opened', '2027-03-01 15:00:01.543+00', 'false', 'false')
),
fill_deletion_requests as (insert into deletion_requests (id, provider_id, user_id, state, requested_at, purge_at, token_hash, enrolment_ids, successor_id) overriding system value values
  ('9dcc113d-4679-4bda-a2bc-141c7ae839d1', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', 'pending', '2027-03-02 15:00:02.218+00', '2027-03-30 15:00:02.218+00', NULL, '{}', NULL)
),
fill_devices as (insert into devices (enrolment_id, id, name, kind, ble_id, other_ble_ids, paired_at, user_number, last_record_ids, last_sequence, is_removed, changed_at) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', 'c5c5f6d2-b054-411a-af3e-5318ff220abd', 'Scale', 'weight', 'A1', '{}', '2027-03-01 15:00:01.477+00', NULL, '{}', NULL, 'false', '2027-03-01 15:00:01.477+00')
),
fill_enrolments as (insert into enrolments (id, provider_id, patient_id, pathway_id, assigned_staff_id, status, start_date, held_stage_id, held_since, is_paused, thresholds, created_at, joined_at, discharged_at, planned_through, planned_version_id, plan_changed_on, current_stage_id, adherence_pct, high_alerts, medium_alerts, low_alerts, has_unacknowledged_high, quiet_since, readings_excused_through) overriding system value values
  ('97972a77-358b-4079-95d5-6534317dd998', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '918d9f52-60ad-478f-b704-0ef02fd8c9dd', 'abee150b-a35e-43ad-90bc-f85179ee6d0e', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'active', '2027-03-01', NULL, NULL, 'true', '{}', '2027-03-01 15:00:01.107+00', '2027-03-01 15:00:01.292+00', NULL, '2027-03-02', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', '2027-03-02', '4cb18268-6cb5-4783-a998-2fe956716432', '0', '1', '0', '1', 'true', '2027-03-02', NULL),
  ('37bc02ee-aaec-4555-ba88-083ad7c10dd7', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'e790b14c-4558-46e3-8bc3-c64fe951ffa9', 'abee150b-a35e-43ad-90bc-f85179ee6d0e', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'invited', '2027-03-02', NULL, NULL, 'false', '{}', '2027-03-02 15:00:02.162+00', NULL, NULL, '2027-03-02', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', NULL, '4cb18268-6cb5-4783-a998-2fe956716432', NULL, '0', '0', '0', 'false', NULL, NULL),
  ('67225013-051b-492f-9f42-85a41c43e635', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1bc47747-8661-4a7b-a834-ab18302a4b1b', 'abee150b-a35e-43ad-90bc-f85179ee6d0e', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'active', '2027-03-01', NULL, NULL, 'false', '{"6f5b26f2-d649-4078-a672-d225ce1880a5": 80}', '2027-03-01 15:00:00.602+00', '2027-03-01 15:00:00.846+00', NULL, '2027-03-02', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', '2027-03-02', '4cb18268-6cb5-4783-a998-2fe956716432', '0', '0', '0', '1', 'false', '2027-03-02', NULL)
),
fill_familiar_networks as (insert into familiar_networks (user_id, network_hash, signed_in_at) overriding system value values
  ('e5d6bb66-5b6a-42be-b777-cb4f88538568', E'\\x12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', '2027-03-02 15:00:01.765+00'),
  ('9f603e21-a69f-4e4f-8064-67140707f42c', E'\\x12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', '2027-03-02 15:00:01.784+00')
),
fill_invites as (insert into invites (id, sequence, user_id, enrolment_id, member_id, purpose, channel, code_hash, state, delivery, wrong_birth_dates, expires_at) overriding system value values
  ('3c5c318d-bb29-4278-927c-cd854ca980c4', '1', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '67225013-051b-492f-9f42-85a41c43e635', NULL, 'patient', 'email', E'\\x644b7735582303d17520bccdad21967c2e324f30e867f62cfabfaac917e80848', 'accepted', 'delivered', '0', '2027-03-08 15:00:00.626+00'),
  ('fab55630-706f-471d-b6e4-ab32e77ad905', '2', NULL, '67225013-051b-492f-9f42-85a41c43e635', '9d5ce17d-f889-4560-9cab-2242906c6eb8', 'carer', 'email', E'\\x90d164be47aa4b0bd33d4494d2d5a31b36bbf738fdb4e9f54571e9f65876831b', 'accepted', 'delivered', '0', '2027-03-08 15:00:00.89+00'),
  ('67da2e45-abaa-46d6-a284-1f6db70cec02', '3', '918d9f52-60ad-478f-b704-0ef02fd8c9dd', '97972a77-358b-4079-95d5-6534317dd998', NULL, 'patient', 'email', E'\\xb87ea299564a315e93a9f9748dcae76034a8e0b2d495763407afa9df7461ce71', 'accepted', 'delivered', '0', '2027-03-08 15:00:01.118+00'),
  ('98cd8b9b-bf2e-4bc3-9f26-f7087e84fd89', '4', 'e790b14c-4558-46e3-8bc3-c64fe951ffa9', '37bc02ee-aaec-4555-ba88-083ad7c10dd7', NULL, 'patient', 'email', NULL, 'sent', 'sending', '0', '2027-03-09 15:00:02.175+00')
),
fill_job_runners as (insert into job_runners (pool_id, seen_at) overriding system value values
  ('pool-c38a7b50d089cbac9a', '2027-01-08 06:26:02.208846+00')
),
fill_measurements as (insert into measurements (enrolment_id, id, type, value, value2, started_at, ended_at, date, quality, source, device_id, is_deleted, changed_at, changed_by, is_amended) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', '4ec31ab3-7679-411b-900c-b4aa98d76cf7', 'weight', '71.4', NULL, '2027-03-01 15:00:01.504+00', NULL, '2027-03-01', NULL, 'device', 'c5c5f6d2-b054-411a-af3e-5318ff220abd', 'false', '2027-03-01 15:00:01.504+00', '1bc47747-8661-4a7b-a834-ab18302a4b1b', 'false'),
  ('67225013-051b-492f-9f42-85a41c43e635', '812cb218-9d0f-4533-95d1-f0c243372464', 'steps', '900', NULL, '2027-03-01 15:00:01.504+00', NULL, '2027-03-01', NULL, 'manual', NULL, 'false', '2027-03-01 15:00:01.504+00', '1bc47747-8661-4a7b-a834-ab18302a4b1b', 'false')
),
fill_media as (insert into media (id, provider_id, file_name, bytes, created_at) overriding system value values
  ('35d346d7-f9b1-4bc4-90da-c250643a04dd', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '732e59dd-9c10-4287-97df-d8f6c6154845.mp4', '1000', '2027-03-01 15:00:00.568+00')
),
fill_one_time_codes as (insert into one_time_codes (address_hash, purpose, code_hash, expires_at) overriding system value values
  (E'\\xa463964f99759b81fa8d0cd8c6a31a194e437e333ab8ab838d997a6d1b51c6e8', 'password_reset', E'\\xbe313a5741acacbfbe8ae3cbcd566a45aacccd67b08af19caabd4bf5b80eb5df', '2027-03-02 15:30:01.802+00')
),
fill_owed_plan_notices as (insert into owed_plan_notices (enrolment_id, has_failed) overriding system value values
  ('97972a77-358b-4079-95d5-6534317dd998', 'false')
),
fill_pathway_drafts as (insert into pathway_drafts (pathway_id, document, is_sample) overriding system value values
  ('abee150b-a35e-43ad-90bc-f85179ee6d0e', '{"name": "Knee replacement", "treatment": "Knee surgery", "definition": {"stages": [{"id": "4cb18268-6cb5-4783-a998-2fe956716432", "name": "First week", "startDayOffset": 1}, {"id": "43f8bb9f-2756-4788-94ed-9c77d59eb517", "name": "Getting stronger", "startDayOffset": 8}], "alertRules": [{"id": "418d319f-0bcd-4a0c-8ea9-fdb83662e66a", "watch": {"kind": "answer", "questionId": "ba47e800-77c4-402c-b173-650aaee74d2f", "assessmentId": "d728f6c5-1293-4ece-a64d-238e03f51f6c"}, "advice": "Contact your care team today.", "operator": "gt", "severity": "high", "threshold": 7}, {"id": "6f5b26f2-d649-4078-a672-d225ce1880a5", "watch": {"kind": "reading", "field": "weight"}, "advice": "", "operator": "gt", "severity": "medium", "threshold": 90}], "assessments": [{"id": "d728f6c5-1293-4ece-a64d-238e03f51f6c", "title": "Pain check", "repeat": {"every": "day", "lastDay": 3}, "stageId": "4cb18268-6cb5-4783-a998-2fe956716432", "questions": [{"id": "ba47e800-77c4-402c-b173-650aaee74d2f", "text": "How bad is your pain?", "type": "scale", "weight": 1, "lowLabel": "No pain", "required": true, "highLabel": "Worst pain"}], "conversion": [], "dueDayOffset": 1}], "contentItems": [{"id": "d40ba31d-269e-43a3-969e-540d00b7db05", "body": "Keep the dressing dry.", "kind": "article", "steps": [], "title": "Caring for your wound", "mediaId": null, "stageId": "4cb18268-6cb5-4783-a998-2fe956716432", "captions": "", "repetitions": "", "releaseDayOffset": 1}, {"id": "b919c6f9-dafa-4da6-83a5-8d0a244c162b", "body": "Keep the dressing dry.", "kind": "video", "steps": ["Slide your heel."], "title": "Heel slides", "mediaId": "35d346d7-f9b1-4bc4-90da-c250643a04dd", "stageId": "4cb18268-6cb5-4783-a998-2fe956716432", "captions": "", "repetitions": "", "releaseDayOffset": 1}], "taskTemplates": [{"id": "163cde0c-59bf-4d4b-81a9-03aa4e677ea3", "dayTo": 4, "title": "Ankle pumps", "dayFrom": 1, "stageId": "4cb18268-6cb5-4783-a998-2fe956716432", "frequency": "daily", "keepsDates": false, "instructions": "Take your time.", "contentItemId": null}]}}', 'false')
),
fill_pathway_versions as (insert into pathway_versions (id, pathway_id, published_at) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'abee150b-a35e-43ad-90bc-f85179ee6d0e', '2027-03-01 15:00:00.394+00'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', 'abee150b-a35e-43ad-90bc-f85179ee6d0e', '2027-03-02 15:00:01.972+00')
),
fill_pathways as (insert into pathways (id, provider_id, name, treatment, version_id, is_retired, revision) overriding system value values
  ('abee150b-a35e-43ad-90bc-f85179ee6d0e', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'Knee replacement', 'Knee replacement', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', 'false', '4')
),
fill_providers as (insert into providers (id, name, logo_file, primary_color, time_zone, country, care_team_phone, emergency_phone, monitoring_hours, terms_version, held_date, held_until) overriding system value values
  ('a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'Alder Clinic', NULL, '#0F766E', 'America/New_York', 'US', '+12025550100', '911', 'Monday to Friday, 8 am to 6 pm', '1', NULL, NULL)
),
fill_pushes as (insert into pushes (id, user_id, title, body, target, sent_at, shown_at) overriding system value values
  ('72953fa9-4717-493f-8369-c82bac638334', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'High alert', 'A patient needs your attention. Open Mendalong to see who.', '{"screen": "patient", "enrolmentId": "67225013-051b-492f-9f42-85a41c43e635"}', '2027-03-01 15:00:01.444+00', NULL),
  ('b0afb35c-b1f6-4647-a8b2-4dcf61892c03', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'High alert', 'A patient needs your attention. Open Mendalong to see who.', '{"screen": "patient", "enrolmentId": "97972a77-358b-4079-95d5-6534317dd998"}', '2027-03-02 15:00:02.319+00', NULL)
),
fill_rate_limits as (insert into rate_limits (key_hash, uses, resets_at) overriding system value values
  (E'\\x0f260b94e0a4e9ef5e65d450e097700505c2fe6f15618802314f2f3f5ba19389', '1', '2027-03-02 15:15:01.763+00'),
  (E'\\x2ccdb1d4c54b68a083a95529de82018215dc699f6284d0247b4d00afe276ac35', '1', '2027-03-02 16:00:01.793+00'),
  (E'\\x1763349add719322a5cfb12b5903e5f720b9da2bee6a17a741e688f7f9b5ac44', '1', '2027-03-02 16:00:02.173+00'),
  (E'\\x7cf5a20130ded67bd3ae021c78b3dc75f0784331386d26733e5bb672dd1f380f', '2', '2027-03-02 15:15:01.793+00'),
  (E'\\xb96044cff961f9006e8f73b23830205f5983253b374cd4f8768a560fc1d2aaf6', '1', '2027-03-02 16:00:02.186+00'),
  (E'\\x179147ca88de4c68e49b81221e831a5a8001abe41a5c53138752412ec4632a3c', '1', '2027-03-02 16:00:02.201+00')
),
fill_sessions as (insert into sessions (id, token_hash, user_id, expires_at, clock_skew_ms, latest_phone_time, latest_corrected_time) overriding system value values
  ('bbc70e2a-e530-4a97-997c-35ca51c79880', E'\\x2f2f346e811502e8e7f11bd04926eb0588b7eb8bf11eabd63540ffabd4ade391', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '2027-03-03 03:00:01.766+00', '0', NULL, NULL),
  ('7c1162d4-ba44-4062-9dbe-388774ce1bed', E'\\x21c58546f1defe2328f99d8c6a04cd792c56a6fd378ecbe91439124062c711de', '9f603e21-a69f-4e4f-8064-67140707f42c', '2027-03-03 03:00:01.785+00', '0', NULL, NULL),
  ('8c9d1351-8fa8-4284-9b88-6cedb45828a7', E'\\xcd735e481ecd803ea052a9c096b5b37f9fc6e5a80d4e689118877fa22765e46f', '918d9f52-60ad-478f-b704-0ef02fd8c9dd', '2027-04-01 15:00:02.022+00', '0', '2027-03-02 15:00:02.049+00', '2027-03-02 15:00:02.049+00'),
  ('89dde437-6a53-4a6b-b79f-96a2dd02173f', E'\\x1f9306fcf828176816fb7a70f388a76c7ee8c2d2ad4d58a3df2fde54564533ef', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '2027-04-01 15:00:02.194+00', '0', '2027-03-02 15:00:02.29+00', '2027-03-02 15:00:02.29+00')
),
fill_sign_in_attempts as (insert into sign_in_attempts (key_hash, attempts, last_attempt_at) overriding system value values
  (E'\\xe80b51c761284d86f373288e859b935c56f5822bee3f0ecc7ca1bae3881b0564', '1', '2027-03-02 15:00:01.778+00')
),
fill_stages as (insert into stages (version_id, id, name, start_day_offset) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', '4cb18268-6cb5-4783-a998-2fe956716432', 'First week', '1'),
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', '43f8bb9f-2756-4788-94ed-9c77d59eb517', 'Getting stronger', '8'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', '4cb18268-6cb5-4783-a998-2fe956716432', 'First week', '1'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', '43f8bb9f-2756-4788-94ed-9c77d59eb517', 'Getting stronger', '8')
),
fill_sync_receipts as (insert into sync_receipts (enrolment_id, client_id) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', '5ce44c3e-4edb-4df4-8733-a613e8ba5837'),
  ('67225013-051b-492f-9f42-85a41c43e635', '0b97459d-aa25-4f80-955a-b983706f43bd'),
  ('67225013-051b-492f-9f42-85a41c43e635', '0952290a-0b7e-4083-a42f-1bede1cd8486'),
  ('67225013-051b-492f-9f42-85a41c43e635', '671596fd-a661-4062-b635-1e0e897a2b1c'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'd7b4b7e3-e601-4019-b012-3a71ad2b2900'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'e2e02fa4-1406-45a7-bd65-727f16f46b77'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'd5bdcbf8-3721-4d04-846b-318b876b243f'),
  ('67225013-051b-492f-9f42-85a41c43e635', 'f905eea2-17aa-4072-8a7e-ea1644cd6c81'),
  ('67225013-051b-492f-9f42-85a41c43e635', '9a0dd3f9-7067-4543-8d0a-b92dc637d361'),
  ('97972a77-358b-4079-95d5-6534317dd998', 'b255f5d1-b844-4181-a5e5-28a76aeff249'),
  ('67225013-051b-492f-9f42-85a41c43e635', '81dbd6ca-8e98-4d44-b478-ccbbde69ed2c')
),
fill_task_instances as (insert into task_instances (enrolment_id, due_date, template_id, version_id, state, is_withdrawn, is_only_turn, note, completed_by, changed_at) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', '2027-03-01', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', 'ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'skipped', 'false', 'false', 'Too sore', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '2027-03-01 15:00:01.338+00'),
  ('97972a77-358b-4079-95d5-6534317dd998', '2027-03-01', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', 'ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', 'missed', 'false', 'false', '', NULL, NULL),
  ('97972a77-358b-4079-95d5-6534317dd998', '2027-03-02', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', 'due', 'true', 'false', '', NULL, NULL),
  ('67225013-051b-492f-9f42-85a41c43e635', '2027-03-02', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', 'acf6ee46-e318-485e-a3cb-d6265c35b52e', 'due', 'false', 'false', '', NULL, NULL)
),
fill_task_templates as (insert into task_templates (version_id, id, stage_id, "position", title, instructions, content_item_id, frequency, day_from, day_to, keeps_dates) overriding system value values
  ('ba5e9e82-9eea-4f0e-9dcf-d0fdf055b753', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'Ankle pumps', 'Take your time.', NULL, 'daily', '1', '4', 'false'),
  ('acf6ee46-e318-485e-a3cb-d6265c35b52e', '163cde0c-59bf-4d4b-81a9-03aa4e677ea3', '4cb18268-6cb5-4783-a998-2fe956716432', '0', 'Ankle pumps', 'Take your time.', NULL, 'daily', '1', '4', 'false')
),
fill_terms as (insert into terms (provider_id, version, wording, published_at) overriding system value values
  ('a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', '1', E'{"en": {"terms": "This app supports the care that your provider gives. It does not replace their advice, and nothing in it is a diagnosis.\\n\\nThe care team reads entries during its monitoring hours only. In an emergency, do not wait for an answer in the app: call the emergency number.\\n\\nYour account is yours alone. Keep your password to yourself.", "dataUseNotice": "The provider stores your contact details and what is entered in the app: tasks, answers, readings and messages. It uses them to give and follow up care.\\n\\nThe care team can see a patient’s record. Family and carers can see it only if the patient invites them, and the patient can remove them at any time.\\n\\nYou can ask for your data to be deleted from your account page."}, "es": {"terms": "Esta aplicación apoya la atención que ofrece su centro. No sustituye sus indicaciones y nada de lo que muestra es un diagnóstico.\\n\\nEl equipo de atención lee los registros solo en su horario de seguimiento. En una emergencia, no espere una respuesta en la aplicación: llame al número de emergencias.\\n\\nSu cuenta es solo suya. No comparta su contraseña.", "dataUseNotice": "El centro guarda sus datos de contacto y lo que se anota en la aplicación: tareas, respuestas, mediciones y mensajes. Los usa para prestar y seguir la atención.\\n\\nEl equipo de atención puede ver el historial del paciente. Familiares y cuidadores solo pueden verlo si el paciente los invita, y este puede retirarlos en cualquier momento.\\n\\nPuede pedir que se eliminen sus datos desde la página de su cuenta."}}', '2027-03-01 15:00:00.38+00')
),
fill_update_opt_outs as (insert into update_opt_outs (user_id) overriding system value values
  ('07987a61-3d9a-450e-ad38-e95f31b7a4c0')
),
fill_update_reads as (insert into update_reads (update_id, user_id, seen_answers) overriding system value values
  ('1d088f49-7908-4943-98d1-10148209da7a', '07987a61-3d9a-450e-ad38-e95f31b7a4c0', '0'),
  ('1d088f49-7908-4943-98d1-10148209da7a', '1bc47747-8661-4a7b-a834-ab18302a4b1b', '1')
),
fill_update_replies as (insert into update_replies (enrolment_id, id, sequence, update_id, author_id, answers_id, body, written_at, needs_answer) overriding system value values
  ('67225013-051b-492f-9f42-85a41c43e635', 'c2432a2b-7449-4aba-9424-912953d9ac16', '2', '1d088f49-7908-4943-98d1-10148209da7a', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', '9a0dd3f9-7067-4543-8d0a-b92dc637d361', 'Yes, from tomorrow.', '2027-03-02 15:00:02.14+00', 'false'),
  ('67225013-051b-492f-9f42-85a41c43e635', '9a0dd3f9-7067-4543-8d0a-b92dc637d361', '1', '1d088f49-7908-4943-98d1-10148209da7a', '1bc47747-8661-4a7b-a834-ab18302a4b1b', NULL, 'May I shower?', '2027-03-01 15:00:01.637+00', 'false')
),
fill_updates as (insert into updates (id, sequence, enrolment_id, client_id, author_id, audience, body, created_at) overriding system value values
  ('1d088f49-7908-4943-98d1-10148209da7a', '1', '67225013-051b-492f-9f42-85a41c43e635', '915335ca-4fdb-4936-ab42-52eaeef6f8f7', 'e5d6bb66-5b6a-42be-b777-cb4f88538568', 'circle', 'Your X-ray looks good.', '2027-03-01 15:00:01.58+00')
),
fill_users as (insert into users (id, provider_id, role, status, name, email, phone, proven_addresses, date_of_birth, language, weight_unit, glucose_unit, password_hash, is_away, cover_id, created_at, record_number, original_name) overriding system value values
  ('e5d6bb66-5b6a-42be-b777-cb4f88538568', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'staff', 'active', 'Nora Lindqvist', 'nora@example.test', NULL, '{}', '1985-06-15', 'en', 'lb', 'mg/dL', '$argon2id$v=19$m=64,t=1,p=1$md4MfxUIAP/mlynDnpB9eQ$lyf42VnD6k51EE6ZayW+CH0iu9RrMYmfWhGfP9Yiihk', 'false', NULL, '2027-03-01 15:00:00.408+00', NULL, NULL),
  ('9f603e21-a69f-4e4f-8064-67140707f42c', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'admin', 'active', 'Alan Reyes', 'alan@example.test', NULL, '{}', '1985-06-15', 'en', 'lb', 'mg/dL', '$argon2id$v=19$m=64,t=1,p=1$Av+UdRZ4W/ODXS2oOnaG7A$9epnN4/29uytJOMa14NVplrFEE3GH9S+hf0HD2UvHfs', 'false', NULL, '2027-03-01 15:00:00.479+00', NULL, NULL),
  ('1bc47747-8661-4a7b-a834-ab18302a4b1b', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'patient', 'active', 'Margaret Okafor', 'margaret@example.test', '+12025550142', '{margaret@example.test}', '1952-04-17', 'en', 'lb', 'mg/dL', '$argon2id$v=19$m=64,t=1,p=1$E+7f4eBJLGpE78y49AvvjA$8q+muzniKu8GHb3ZZhFbFYLE8ldJi5THupmAaC3K8LY', 'false', NULL, '2027-03-01 15:00:00.599+00', NULL, NULL),
  ('918d9f52-60ad-478f-b704-0ef02fd8c9dd', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'patient', 'active', 'Walter Brandt', 'walter@example.test', NULL, '{walter@example.test}', '1952-04-17', 'en', 'lb', 'mg/dL', '$argon2id$v=19$m=64,t=1,p=1$9O5B7osxjZBykEC7T+iA3Q$Xit5QfQyItSMFMWg9bJpTJ30AMhmqC4AyxRkKZ+ivWs', 'false', NULL, '2027-03-01 15:00:01.106+00', NULL, NULL),
  ('e790b14c-4558-46e3-8bc3-c64fe951ffa9', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'patient', 'invited', 'Omar Haddad', 'omar@example.test', NULL, '{}', '1952-04-17', 'en', 'lb', 'mg/dL', NULL, 'false', NULL, '2027-03-02 15:00:02.158+00', NULL, NULL),
  ('07987a61-3d9a-450e-ad38-e95f31b7a4c0', 'a6ae5a4e-d519-4ab9-b614-d4a96afd9e42', 'carer', 'deleted', 'Grace Okafor', 'ada@example.test', NULL, '{ada@example.test}', NULL, 'en', 'lb', 'mg/dL', '$argon2id$v=19$m=64,t=1,p=1$eTal/bHqzsmNV38Tx/UHWQ$8Xcd3IchIufD9r9HwoiVZlkoK/5gCQni2TYu4RYhjak', 'false', NULL, '2027-03-01 15:00:01.071+00', NULL, NULL)
)
select;

select setval('migrations_id_seq', 22);
select setval('care_circle_members_sequence_seq', 1);
select setval('invites_sequence_seq', 4);
select setval('audit_log_id_seq', 25);
select setval('updates_sequence_seq', 1);
select setval('update_replies_sequence_seq', 2);

select graphile_worker.add_job('spread_version', '{}', max_attempts => 1, flags => '{}');
select graphile_worker.add_job('push_alert', '{}', max_attempts => 5, flags => '{}');
select graphile_worker.add_job('push_plan_notice', '{"enrolmentId":"97972a77-358b-4079-95d5-6534317dd998","userId":"918d9f52-60ad-478f-b704-0ef02fd8c9dd"}', max_attempts => 5, flags => '{918d9f52-60ad-478f-b704-0ef02fd8c9dd,97972a77-358b-4079-95d5-6534317dd998}');
select graphile_worker.add_job('send_plan_notice', '{"enrolmentId":"97972a77-358b-4079-95d5-6534317dd998","userId":"918d9f52-60ad-478f-b704-0ef02fd8c9dd"}', max_attempts => 25, flags => '{918d9f52-60ad-478f-b704-0ef02fd8c9dd,97972a77-358b-4079-95d5-6534317dd998}');
select graphile_worker.add_job('push_library_answer', '{"enrolmentId":"67225013-051b-492f-9f42-85a41c43e635","itemId":"d40ba31d-269e-43a3-969e-540d00b7db05"}', max_attempts => 5, flags => '{67225013-051b-492f-9f42-85a41c43e635,d40ba31d-269e-43a3-969e-540d00b7db05}');
select graphile_worker.add_job('push_update_notice', '{"about":"answer","updateId":"1d088f49-7908-4943-98d1-10148209da7a","userId":"1bc47747-8661-4a7b-a834-ab18302a4b1b"}', max_attempts => 5, flags => '{1bc47747-8661-4a7b-a834-ab18302a4b1b,1d088f49-7908-4943-98d1-10148209da7a}');
select graphile_worker.add_job('send_invite', '{"inviteId":"98cd8b9b-bf2e-4bc3-9f26-f7087e84fd89"}', max_attempts => 12, flags => '{98cd8b9b-bf2e-4bc3-9f26-f7087e84fd89}');
select graphile_worker.add_job('send_code', '{"userId":"1bc47747-8661-4a7b-a834-ab18302a4b1b","channel":"sms","purpose":"sign_in"}', max_attempts => 4, flags => '{1bc47747-8661-4a7b-a834-ab18302a4b1b}');
select graphile_worker.add_job('tell_notice', '{"userId":"1bc47747-8661-4a7b-a834-ab18302a4b1b","notice":"addressChanging"}', max_attempts => 10, flags => '{1bc47747-8661-4a7b-a834-ab18302a4b1b}');
select graphile_worker.add_job('send_address_code', '{"userId":"1bc47747-8661-4a7b-a834-ab18302a4b1b"}', max_attempts => 5, flags => '{1bc47747-8661-4a7b-a834-ab18302a4b1b}');
select graphile_worker.add_job('send_cancellation_link', '{"userId":"07987a61-3d9a-450e-ad38-e95f31b7a4c0"}', max_attempts => 20, flags => '{07987a61-3d9a-450e-ad38-e95f31b7a4c0}');
select graphile_worker.add_job('tell_notice', '{"userId":"9f603e21-a69f-4e4f-8064-67140707f42c","notice":"deletionRequested"}', max_attempts => 10, flags => '{9f603e21-a69f-4e4f-8064-67140707f42c}');

create schema dev;
create table dev.clock as select (1000 * extract(epoch from '2027-03-02T15:00:02.408Z' - now()))::bigint as offset_ms;
