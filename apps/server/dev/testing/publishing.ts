import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { PathwayAuthor } from '../people/pathwayAuthor';
import type { Clinic } from './clinic';
import {
  firstWeek,
  gettingReady,
  gettingStronger,
  painCheck,
  painRule,
  taskTemplate,
} from './testPathway';
import type { TestServer } from './testServer';

interface StoredTask {
  date: string;
  title: string;
  state: string;
}

export const pumps = taskTemplate('Ankle pumps');
export const ice = taskTemplate('Ice your knee');

export const oneTaskPathway: PathwayDefinition = {
  stages: [gettingReady, firstWeek, gettingStronger],
  contentItems: [],
  taskTemplates: [pumps],
  assessments: [painCheck],
  alertRules: [painRule],
};

/** A new administrator, who edits the clinic's pathway. */
export async function addAuthor(clinic: Clinic): Promise<PathwayAuthor> {
  return new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), clinic.pathwayId);
}

/** Read from the database, because any request for a patient would bring them up to date. */
export async function storedTasks(server: TestServer): Promise<StoredTask[]> {
  // Asking for the messages waits for the jobs that are due.
  await server.messages();
  return server.sql(
    `select due_date as date, document ->> 'title' as title, state
     from task_instances task
     join task_templates template on (template.version_id, template.id) = (task.version_id, template_id)
     where not (is_withdrawn and state = 'due') order by date, title`
  );
}
