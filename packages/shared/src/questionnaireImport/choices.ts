import {
  numberNamed,
  type Coding,
  type Concept,
  type ContainedResource,
  type Extensible,
  type Item,
} from './fhirQuestionnaire';

export interface Choice {
  label: string;
  /** Null where the file gives none. */
  points: number | null;
}

/** Null if the file does not list the choices, and only refers to them. */
export function choicesOf(item: Item, contained: ContainedResource[]): Choice[] | null {
  const defined = contained.flatMap(({ url, concept }) => inSystem(url, flattened(concept)));
  if (item.answerValueSet !== undefined) {
    const [address] = item.answerValueSet.split('|');
    const valueSet = contained.find(({ id, url }) => address === `#${id}` || address === url);
    return valueSet ? choicesInValueSet(valueSet, defined) : null;
  }
  if (item.answerOption.length === 0) return null;

  return item.answerOption.map((option) => {
    const { valueCoding, valueString, valueInteger } = option;
    const coded = valueCoding && choiceOf(valueCoding, defined);
    return {
      label: coded?.label ?? String(valueString ?? valueInteger ?? ''),
      points: pointsOf(option) ?? coded?.points ?? null,
    };
  });
}

function choicesInValueSet(valueSet: ContainedResource, defined: Coding[]): Choice[] | null {
  const { include = [], exclude = [] } = valueSet.compose ?? {};
  const listed = include.flatMap(({ system, concept }) => inSystem(system, concept));
  const expanded = flattened(valueSet.expansion?.contains ?? []);
  if (expanded.length > 0) {
    return expanded.map((coding) => choiceOf(coding, [...listed, ...defined]));
  }

  const isListedInFull =
    listed.length > 0 &&
    exclude.length === 0 &&
    include.every((part) => part.concept.length > 0 && part.valueSet.length === 0);
  return isListedInFull ? listed.map((coding) => choiceOf(coding, defined)) : null;
}

/** A code's label and points may be given where it is used, or only where it is defined. */
function choiceOf(coding: Coding, definitions: Coding[]): Choice {
  const mentions = [
    coding,
    ...definitions.filter(({ system, code }) => system === coding.system && code === coding.code),
  ];
  return {
    label: mentions.find(({ display }) => display)?.display ?? coding.code ?? '',
    points: mentions.map(pointsOf).find((points) => points !== null) ?? null,
  };
}

function pointsOf(element: Extensible): number | null {
  return numberNamed(element, 'itemWeight', 'ordinalValue', 'questionnaire-ordinalValue');
}

function inSystem(system: string | undefined, codings: Coding[]): Coding[] {
  return codings.map((coding) => ({ ...coding, system }));
}

/** An abstract concept is a heading, which cannot be chosen. */
function flattened(concepts: Concept[]): Coding[] {
  return concepts.flatMap((concept) => [
    ...(concept.abstract ? [] : [concept]),
    ...flattened([...concept.concept, ...concept.contains]),
  ]);
}
