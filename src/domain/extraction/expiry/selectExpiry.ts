import type { CalendarDate } from '../../../types/benefit.types';
import { selectAll, selectFirst } from '../selectDefined';
import { getSegments, type ParsedText } from '../text/parseText';
import type { Span } from '../text/spans';
import type { DateMention } from './findDates';
import { findRelativeExpiry, type RelativeExpiry } from './findRelativeExpiry';
import type { DateRole } from './getDateRole';

export interface ExpirySelection {
  /** `text` is the date as YYYY-MM-DD. */
  expiry?: Span;
  confidence: number;
  isYearInferred: boolean;
  candidates: CalendarDate[];
}

interface ExpiryContext {
  parsed: ParsedText;
  mentions: DateMention[];
  today: CalendarDate;
}

interface ExpiryRule {
  confidence: number;
  /** Returns the mentions that compete. Several distinct dates leave the field empty. */
  findMentions(context: ExpiryContext): DateMention[];
}

const MAX_CANDIDATE_COUNT = 4;
/** Allows for " 이내 (~" between a period and the date on which it ends. */
const MAX_PERIOD_DATE_GAP = 12;
const INFERRED_YEAR_CONFIDENCE = 0.5;
const ANCHOR_ROLES: DateRole[] = ['issue', 'message', 'start'];
const NON_EXPIRY_ROLES: DateRole[] = [...ANCHOR_ROLES, 'unrelated'];
// "never expires"
const NO_EXPIRY =
  /기[간한][은이 :]{0,3}(?:제한 ?)?없|무기한|\b(?:never|not|n['’]t) expire|\bno expir/i;
// "expires 14 days after sign-up"
const PERIOD_AFTER_EVENT =
  /\b(?:expires?|valid(?: for)?) \d{1,3} (?:day|week|month)s? (?:after|from) (?:sign|regist|activat|redempt|claim|download|first)/i;
// "Yesterday 3:12 PM" or "3일 전" above a message
const PAST_TIMESTAMP = /^(?:yesterday|어제)|\d ?(?:d|days?) ago$|\d일 전$/im;
// "당첨"
const CONTEST = /응모|당첨|추첨|참여해 ?주/;

function filterByRole(
  { mentions }: ExpiryContext,
  role: DateRole,
): DateMention[] {
  return mentions.filter(mention => mention.role === role);
}

/** With several coupons in one text, every field describes the first. */
function createFirstMentionRule(
  role: DateRole,
  confidence: number,
): ExpiryRule {
  return {
    confidence,
    findMentions: context => filterByRole(context, role).slice(0, 1),
  };
}

/** A labelled date that is not in the future, directly above one that is, starts a range. */
function findStackedRangeEnd(context: ExpiryContext): DateMention[] {
  const first = filterByRole(context, 'labelledExpiry').at(0);
  return first?.dates.some(date => date <= context.today)
    ? findStandaloneDates(context).filter(
        ({ start }) => start === first.end + 1,
      )
    : [];
}

function toMention({ start, end, date }: RelativeExpiry): DateMention {
  return {
    start,
    end,
    dates: [date],
    role: 'statedExpiry',
    isYearInferred: false,
  };
}

function countFromStatedDate({
  parsed,
  mentions,
}: ExpiryContext): DateMention[] {
  const anchor = selectFirst(ANCHOR_ROLES, role =>
    mentions.find(mention => mention.role === role && !mention.isYearInferred),
  );
  // An app shows "D-29" as of the screenshot, not as of the order date beside it.
  return selectAll(anchor?.dates ?? [], date =>
    findRelativeExpiry(parsed.maskedText, date),
  )
    .filter(({ kind }) => kind === 'period' || anchor?.role === 'message')
    .map(toMention);
}

/** "Ends Sunday" in an undated text is the coming Sunday, unless the text is from an earlier day. */
function findNamedDay({
  parsed,
  mentions,
  today,
}: ExpiryContext): DateMention[] {
  const expiry =
    mentions.length === 0 && !PAST_TIMESTAMP.test(parsed.text)
      ? findRelativeExpiry(parsed.maskedText, today)
      : undefined;
  return expiry?.kind === 'namedDay' ? [toMention(expiry)] : [];
}

/** Beside "valid for 30 days" or "never expires", a bare deadline belongs to something else. */
function hasUndatedValidity({
  parsed,
  mentions,
  today,
}: ExpiryContext): boolean {
  const period = findRelativeExpiry(parsed.maskedText, today);
  const isPeriodUndated =
    period?.kind === 'period' &&
    !mentions.some(
      ({ start }) =>
        start >= period.end && start <= period.end + MAX_PERIOD_DATE_GAP,
    );
  return (
    isPeriodUndated ||
    PERIOD_AFTER_EVENT.test(parsed.text) ||
    NO_EXPIRY.test(parsed.text)
  );
}

function findDeadlines(context: ExpiryContext): DateMention[] {
  const mentions = filterByRole(context, 'deadline');
  return mentions.length > 0 && !hasUndatedValidity(context) ? mentions : [];
}

/** The end of a promotion counts only when the coupon has no period of its own. */
function findPromotionEnd(context: ExpiryContext): DateMention[] {
  const mentions = filterByRole(context, 'promotionEnd');
  const isCouponPeriod =
    mentions.length > 0 &&
    getSegments(context.parsed, 'expiry').length === 0 &&
    !CONTEST.test(context.parsed.text) &&
    !hasUndatedValidity(context);
  return isCouponPeriod ? mentions : [];
}

/** A future date on a line of its own is an expiry whose label was not recognized. */
function findStandaloneDates(context: ExpiryContext): DateMention[] {
  return filterByRole(context, 'standalone').filter(
    ({ dates, isYearInferred }) =>
      !isYearInferred && dates.some(date => date > context.today),
  );
}

/** The first rule that finds a mention decides, even if its date is impossible. */
const EXPIRY_RULES: ExpiryRule[] = [
  createFirstMentionRule('updatedExpiry', 0.95),
  { confidence: 0.7, findMentions: findStackedRangeEnd },
  createFirstMentionRule('labelledExpiry', 0.95),
  {
    confidence: 0.9,
    findMentions: context => filterByRole(context, 'statedExpiry'),
  },
  createFirstMentionRule('registrationDeadline', 0.8),
  { confidence: 0.7, findMentions: countFromStatedDate },
  { confidence: 0.7, findMentions: findDeadlines },
  { confidence: 0.6, findMentions: findPromotionEnd },
  createFirstMentionRule('accountExpiry', 0.6),
  { confidence: 0.6, findMentions: findStandaloneDates },
  { confidence: 0.4, findMentions: findNamedDay },
];

function listCandidates(
  { parsed, mentions, today }: ExpiryContext,
  bestMentions: DateMention[],
): CalendarDate[] {
  const candidates: CalendarDate[] = [];
  bestMentions.forEach(({ dates }) => candidates.push(...dates));
  // The text may be days old, so a period counted from today is only a suggestion.
  const relativeExpiry =
    candidates.length === 0 && findRelativeExpiry(parsed.maskedText, today);
  if (relativeExpiry) {
    candidates.push(relativeExpiry.date);
  }
  mentions
    .filter(({ role }) => !NON_EXPIRY_ROLES.includes(role))
    .forEach(({ dates }) =>
      candidates.push(...dates.filter(date => date >= today)),
    );
  return [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT);
}

export function selectExpiry(
  parsed: ParsedText,
  mentions: DateMention[],
  today: CalendarDate,
): ExpirySelection {
  const context = { parsed, mentions, today };
  const decision = selectFirst(EXPIRY_RULES, ({ confidence, findMentions }) => {
    const matches = findMentions(context);
    return matches.length > 0 ? { confidence, matches } : undefined;
  });
  const matches = decision?.matches ?? [];
  const date = matches.at(0)?.dates.at(0);
  if (
    !decision ||
    !date ||
    matches.some(({ dates }) => dates.some(other => other !== date))
  ) {
    return {
      confidence: 0,
      isYearInferred: false,
      candidates: listCandidates(context, matches),
    };
  }
  const { start, end, isYearInferred } = matches[0];
  return {
    expiry: { text: date, start, end },
    confidence: isYearInferred ? INFERRED_YEAR_CONFIDENCE : decision.confidence,
    isYearInferred,
    candidates: listCandidates(context, matches),
  };
}
