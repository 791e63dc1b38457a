import {codeLifeMs, minuteMs, type Day, type Language} from '@covid-health/domain';

import {en} from './en';
import {hi} from './hi';

export type Template = keyof typeof en;
export const templates = Object.keys(en) as Template[];

/** What a catalogue lacks is sent in English. */
const catalogues: Partial<Record<Language, Partial<typeof en>>> = {en, hi};

/** Everything that a gateway is given but the mobile. */
export interface Text {
  text: string;
  template: Template;
  /** One for each `{#var#}` of the registered template, in order. */
  variables: string[];
  language: Language;
}

export interface TextValues {
  code?: string;
  ref?: string;
  day?: Day;
  centre?: string;
}

/** The carriers' limit. */
const maxVariableLength = 30;
const slots = /{(code|ref|day|centre)}/g;
const graphemes = new Intl.Segmenter();

/** As much as fits without parting a letter from its marks. */
function startOf(text: string, length: number): string {
  return text.slice(0, graphemes.segment(text).containing(length)?.index);
}

function asTwoVariables(centre: string): string[] {
  const first = startOf(centre, maxVariableLength);
  const rest = centre.slice(first.length);
  const fits = rest.length <= maxVariableLength;
  return [first, fits ? rest : `${startOf(rest, maxVariableLength - 3)}...`];
}

function variablesOf(slot: keyof TextValues, value: string, language: Language): string[] {
  if (slot === 'centre') return asTwoVariables(value);
  if (slot !== 'day') return [value];
  return [
    new Date(value).toLocaleDateString(`${language}-IN`, {dateStyle: 'long', timeZone: 'UTC'}),
  ];
}

/** `name` is whom the text is from. It is part of the fixed wording. */
export function composeText(
  name: string,
  template: Template,
  wanted: Language,
  values: TextValues,
): Text {
  const translation = catalogues[wanted]?.[template];
  const language = translation ? wanted : 'en';
  const variables: string[] = [];
  const text = (translation ?? en[template])
    .replace('{minutes}', String(codeLifeMs / minuteMs))
    .replace('{name}', () => name)
    .replace(slots, (_, slot: keyof TextValues) => {
      const filled = variablesOf(slot, values[slot] ?? '', language);
      variables.push(...filled);
      return filled.join('');
    });
  return {text, template, variables, language};
}
