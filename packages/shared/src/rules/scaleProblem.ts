import type { Questionnaire, Subscale } from '../contracts/questions';
import type { Problem } from '../text/problems';

/** The scales that this one may have as members. One that is not listed yet comes last. */
export function scalesBefore({ scales = [] }: Questionnaire, scaleId: string): Subscale[] {
  const position = scales.findIndex(({ id }) => id === scaleId);
  return position === -1 ? scales : scales.slice(0, position);
}

/** The rows of its conversion table are checked apart, as the total's are. */
export function scaleProblem(questionnaire: Questionnaire, scale: Subscale): Problem | null {
  const { questions, scales = [] } = questionnaire;
  const { memberIds } = scale;
  if (memberIds.length === 0) return 'scaleWithoutMembers';
  if (new Set(memberIds).size < memberIds.length) return 'itemRepeated';

  const isMember = ({ id }: { id: string }): boolean => memberIds.includes(id);
  const [memberQuestions, memberScales] = [questions.filter(isMember), scales.filter(isMember)];
  if (memberQuestions.length + memberScales.length < memberIds.length) return 'scaleMemberRemoved';
  if (memberQuestions.some(({ type }) => type === 'text')) return 'scaleMemberFreeText';
  if (isInRing(scales, scale)) return 'scaleInRing';
  const earlier = scalesBefore(questionnaire, scale.id);
  if (memberScales.some((member) => !earlier.includes(member))) return 'scaleMemberLater';

  if ((scale.fewestAnswered ?? 0) > memberIds.length) return 'scaleNeedsTooMany';
  return scale.transform && scale.conversion?.length ? 'scaleTableAndTransform' : null;
}

function isInRing(scales: Subscale[], scale: Subscale): boolean {
  // The loop also visits the ids that it adds.
  const reached = new Set(scale.memberIds);
  for (const memberId of reached) {
    scales.find(({ id }) => id === memberId)?.memberIds.forEach((id) => reached.add(id));
  }
  return reached.has(scale.id);
}
