import { expect, it } from 'vitest';
import { mostUrgentFirst, needsCallToDismiss } from './advice';

const advice = (action, severity = 'high') => ({ rule: { action, severity }, isSeen: false });

it('puts an emergency before a call to the care team', () => {
  const [first] = mostUrgentFirst([advice('call_today'), advice('emergency'), advice('call_now')]);

  expect(first).toEqual(advice('emergency'));
});

it('puts a high rule with no action before a call to the care team', () => {
  const [first] = mostUrgentFirst([advice('call_now'), advice(undefined)]);

  expect(first).toEqual(advice(undefined));
});

it('keeps advice to call until the patient has called', () => {
  expect(needsCallToDismiss(advice('call_today'))).toBe(true);
});

it('lets advice to call be dismissed once staff have seen it', () => {
  expect(needsCallToDismiss({ ...advice('emergency'), isSeen: true })).toBe(false);
});

it('lets advice on self-care be dismissed at once', () => {
  expect(needsCallToDismiss(advice('self_care', 'low'))).toBe(false);
});
