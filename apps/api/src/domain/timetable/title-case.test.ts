import { toTitleCase } from './title-case';

test.each([
  ['NEW YORK PENN STATION', 'New York Penn Station'],
  ['30TH ST. PHL.', '30th St. PHL.'],
  ['MIDDLETOWN NY', 'Middletown NY'],
  ['PRINCETON JCT.', 'Princeton Jct.'],
  ['CROTON-ON-HUDSON', 'Croton-on-Hudson'],
  ["O'HARE TRANSFER", "O'Hare Transfer"],
  ["KING'S CROSS", "King's Cross"],
  ['MCCORMICK PLACE', 'McCormick Place'],
  ['JFK/UMASS', 'JFK/Umass'],
  ['THE DALLES', 'The Dalles'],
  ['BRYN MAWR', 'Bryn Mawr'],
  ['SAINT-JÉRÔME', 'Saint-Jérôme'],
  ['RE7 TERMINAL A', 'RE7 Terminal A'],
  ['Harlem-125 St', 'Harlem-125 St'],
  ['BWI Airport', 'BWI Airport'],
  ['東京', '東京'],
])('%s is shown as %s', (given, shown) => {
  expect(toTitleCase(given)).toBe(shown);
});
