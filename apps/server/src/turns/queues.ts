import { Turns } from './turns';

// Each kind of heavy request has its own queue in each process, so that one kind holds up no other.

/** PDF summaries and FHIR exports. */
export const exportTurns = new Turns({
  running: { all: 2, each: 1 },
  waiting: { all: 60, each: 5 },
});

/** Programme results, their files, rehearsals, and whose own changes a draft affects. Each reads a whole cohort. */
export const cohortTurns = new Turns({
  running: { all: 3, each: 1 },
  waiting: { all: 60, each: 20 },
});

/** Reviewing, saving and publishing a draft, and reading or previewing a roster. */
export const documentTurns = new Turns({
  running: { all: 2, each: 1 },
  waiting: { all: 30, each: 10 },
});

/** Receiving JSON of more than 1 MiB. It is left unread while it waits, and so takes no memory. */
export const largeUploadTurns = new Turns({
  running: { all: 6, each: 1 },
  waiting: { all: 20, each: 2 },
});

/** The same JSON once all of it has arrived. Parsed, it takes many times its size in memory. */
export const largeJsonTurns = Turns.atOnce(2);

/**
 * Checks of a password, a code or an invite, by network. Each counts as a failure until it has proved
 * right, so that guesses sent at once cannot outrun a limit. With so few under way, right ones sent at
 * once reach neither the network's limit nor the five tries that lock an account.
 */
export const proofTurns = new Turns({
  running: { all: 4, each: 2 },
  waiting: { all: 2000, each: 300 },
});
