import type { Category } from '../model';
import { getTerms } from './exerciseTerms';

/**
 * Word beginnings of movements and muscle groups: in English, then in Spanish, Portuguese, German,
 * French and Italian. The first rule that matches decides, so a leg curl is not pull.
 */
const CATEGORY_RULES: [Category, RegExp][] = [
  ['none', /\b(cardio|stretch|rowing|snatch|clean)/],

  ['core', /\b(ab\b|abdom|core|crunch|situp|plank|twist|oblique|toe|(leg|knee) raise)/],
  ['core', /\b(plancha|levantamiento (pierna|rodilla)|elevacao perna|bauch|beinheben)/],

  ['push', /\b(tricep|trizep|tricip|upright|skullcrusher)/],

  ['legs', /\b(leg\b|cal[fv]|glut|hip\b|hamstring|quad|tib|a[bd]du[ck])/],
  ['legs', /\b(squat|lunge|stepup|romanian|rdl)/],
  ['legs', /\b(pierna|sentadilla|zancada|gemelo|cadera)/],
  ['legs', /\b(perna|agachamento|afundo|panturrilha|cadeira|flexora|pelvica)/],
  ['legs', /\b(bein|kniebeug|waden|ausfall|jambe|fente|mollet|cuisse|affond|polpacc)/],

  ['pull', /\b(back\b|bicep|forearm|lat\b|trap|rear)/],
  ['pull', /\b(row\b|pull|chinup|curl|shrug|deadlift|reverse.*(fly|pec))/],
  ['pull', /\b(remo\b|jalon|dominada|muerto|remada|puxada|rosca|terra)/],
  ['pull', /\b(bizep|ruder|latzug|klimmz|kreuzheb|tirage|traction|bicip|rematore|trazion|stacco)/],

  ['push', /\b(chest|shoulder|pec)/],
  ['push', /\b(press|push|bench|dip\b|fly|crossover|jerk|(lateral|front|side).*raise)/],
  ['push', /\b(hombro|apertura|fondo|flexion|supino|desenvolvimento|crucifixo|eleva\w* lateral)/],
  ['push', /\b(brust|schulter|\w*drucken|seitheben|developpe|ecarte|pompe|panca|alzate)/],
];

/** Returns the category that an exercise name or a muscle group suggests. */
export function inferCategory(text: string): Category | undefined {
  const terms = getTerms(text).join(' ');
  return CATEGORY_RULES.find(([, pattern]) => pattern.test(terms))?.[0];
}
