interface WeeklySpan {
  weekday: number;
  opensAt: string;
  closesAt: string;
}

interface SpanFault<Span> {
  span: Span;
  problem: 'hoursBackwards' | 'hoursOverlap';
}

/** The first span that ends before it begins, or that overlaps an earlier one in the list. */
export function spanFault<Span extends WeeklySpan>(spans: Span[]): SpanFault<Span> | undefined {
  for (const [index, span] of spans.entries()) {
    if (endOf(span) <= span.opensAt) return { span, problem: 'hoursBackwards' };
    if (spans.slice(0, index).some((earlier) => overlap(earlier, span))) {
      return { span, problem: 'hoursOverlap' };
    }
  }
  return undefined;
}

/** The closing time, with midnight as `24:00`, so that it sorts after every opening time. */
export function endOf({ closesAt }: WeeklySpan): string {
  return closesAt === '00:00' ? '24:00' : closesAt;
}

function overlap(one: WeeklySpan, other: WeeklySpan): boolean {
  return one.weekday === other.weekday && one.opensAt < endOf(other) && other.opensAt < endOf(one);
}
