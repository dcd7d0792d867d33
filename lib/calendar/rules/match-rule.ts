import type { DayRange, FestivalRule, RuleMatch } from '../types';
import { isInRange, type RuleContext, shiftRange } from './context';
import { matchEasterRule, matchGregorianRule } from './gregorian-rules';
import { matchHijriRule } from './hijri-rules';
import { matchNakshatraRule, matchTithiRule } from './lunar-rules';
import { matchIngressRule, matchSolarDateRule } from './solar-rules';

/** Every match in `range` before `offsetDays`, and possibly some outside it. */
function listCandidates(context: RuleContext, rule: FestivalRule, range: DayRange): RuleMatch[] {
  switch (rule.kind) {
    case 'tithi':
      return matchTithiRule(context, rule, range);
    case 'nakshatra':
      return matchNakshatraRule(context, rule, range);
    case 'ingress':
      return matchIngressRule(context, rule, range);
    case 'solarDate':
      return matchSolarDateRule(context, rule, range);
    case 'gregorian':
      return matchGregorianRule(rule, range);
    case 'easter':
      return matchEasterRule(range);
    case 'hijri':
      return matchHijriRule(context, rule, range);
  }
}

/** The dates in `range` that `rule` selects. */
export function matchRule(context: RuleContext, rule: FestivalRule, range: DayRange): RuleMatch[] {
  const { offsetDays = 0 } = rule;
  return listCandidates(context, rule, shiftRange(range, -offsetDays))
    .map(({ dayNumber, anchor }) => ({ dayNumber: dayNumber + offsetDays, anchor }))
    .filter(({ dayNumber }) => isInRange(dayNumber, range));
}
