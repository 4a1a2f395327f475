import type { StopReport } from '../../domain/runs/feed-update';

/** Reads the free text of a board row or a stop. Any other wording says nothing. */
export function parseStopStatusText(text: string): Pick<StopReport, 'state' | 'announcement'> {
  if (/cancel/i.test(text)) return { state: 'skipped' };
  if (/^all\s*aboard/i.test(text)) return { announcement: 'AllAboard' };
  return /^(now )?boarding/i.test(text) ? { announcement: 'Boarding' } : {};
}
