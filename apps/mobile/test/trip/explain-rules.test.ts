import { tripFacts } from '@rail/shared/schemas/explain';
import { explainFactsOf } from '@/features/explain/model/facts';
import { answerMatchesFacts } from '@/features/explain/model/answerMatchesFacts';
import { sampleTrip } from './helpers';

const NAMES = { A: 'Alder', B: 'Birch', C: '14th Street', D: 'Damson', E: 'Elm' };
const changes = { B: { track: '5' }, C: { track: '3', trackPredicted: true } };
const factsWith = (more) =>
  explainFactsOf(sampleTrip({ late: 7, delayMin: 7, changes, ...more }), (id) => NAMES[id], 2);

test.each([
  'It is 7 minutes late, and leaves Birch at 08:17 from track 5.',
  'It leaves Birch at 8:17 AM.',
  'Track 3 is predicted at 14th Street.',
])('a model may say: %s', (answer) => expect(answerMatchesFacts(answer, factsWith())).toBe(true));

test.each([
  '',
  'It leaves Birch at 08:18.',
  'It leaves Birch at 8:17 PM.',
  'It leaves Birch at 9am.',
  'It leaves Birch at quarter past eight.',
  'It is 12 minutes late.',
  'It is on time.',
  'It leaves from track 9.',
  'Its platform is nine.',
  'It leaves from track B.',
  'It uses tracks 5 and 6.',
  'It leaves Elm from track 5.',
  'It leaves 14th Street from track 3.',
])('a model may not say: %s', (answer) =>
  expect(answerMatchesFacts(answer, factsWith())).toBe(false),
);

test('a model must tell a hint, and must call it unconfirmed', () => {
  const hint = {
    stationId: 'D',
    seq: 4,
    kind: 'MaySkip',
    evidenceCount: 4,
    confidence: 0.8,
    runs: Array(5),
  };
  const facts = factsWith({ hints: [hint] });
  expect(answerMatchesFacts('It may skip Damson, but that is unconfirmed.', facts)).toBe(true);
  expect(answerMatchesFacts('It skips Damson. That is unconfirmed.', facts)).toBe(false);
  expect(answerMatchesFacts('It is 7 minutes late.', facts)).toBe(false);
});

test('the facts of a train with many long alerts still fit the request, and hold no id or date', () => {
  const alerts = Array(40).fill({ id: 'alert-1', text: 'Delays. '.repeat(500) });
  const facts = factsWith({ alerts });
  expect(tripFacts.parse(facts)).toEqual(facts);
  expect(JSON.stringify(facts)).not.toMatch(/alert-1|"run"|101|2027/);
});
