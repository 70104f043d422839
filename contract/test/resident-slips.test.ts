// How often a name typed with one slip finds its resident among the first three, in a fictional roster of 200.
import fc from 'fast-check';
import { searchResidents } from '../src';

const words = (text: string) => text.trim().split(/\s+/);
const FIRST_NAMES = words(`
  Margaret Mary Marie Maria Joan Jean Joyce Doris Dorothy Edith Elsie Ethel Irene Ida Ada Ann Anna Hanna Helga Hilda
  Gisela Ursula Renate Ingrid Erika Käthe Fatima Mei Priya Zofia John Jan Ian James George Harold Harry Henry Arthur Albert
  Alfred Frank Fred Ronald Donald Hans Heinz Horst Günter Jürgen Karl Kurt Otto Werner Walter Ali Yusuf Wei Piotr Luigi`);
const LAST_NAMES = words(`
  Smith Smyth Jones Taylor Brown Williams Wilson Johnson Johnston Davies Davis Robinson Robertson Roberts Wright White
  Thompson Evans Walker Green Hall Hill Wood Ward Jackson Clarke Clark Harris Harrison Lewis Lee Martin Cooper King Baker
  Barker Parker Moore Morris Morgan Turner Scott Watson Edwards Hughes Bell Ball Cook Cox Fox Shaw Price Bennett Gray
  MacDonald McKenzie O’Brien O’Neill Murphy Kelly Campbell Stewart Reid Patel Khan Singh Ahmed Chen Wong Nguyen Okafor
  Müller Schmidt Schmitt Schneider Fischer Weber Meyer Maier Wagner Becker Schulz Schulze Hoffmann Schäfer Koch Bauer
  Richter Klein Wolf Schröder Neumann Schwarz Zimmermann Braun Krüger Hartmann Lange Krause Lehmann Köhler Herrmann
  König Huber Kaiser Fuchs Peters Scholz Weiß Jung Hahn Vogel Keller Winkler Berger Roth Beck Lorenz Baumann Albrecht
  Kowalski Nowak Novak Yilmaz Kaya Rossi Russo Ferrari Garcia Silva Jansen Dubois Lindqvist Papadopoulos Ivanova Horvat`);
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

const draw = <Value>(
  arbitrary: fc.Arbitrary<Value>,
  count: number,
  seed: number,
) => fc.sample(fc.noBias(arbitrary), { seed, numRuns: count });

const firstName = fc.constantFrom(...FIRST_NAMES);
/** Every last name is used, so about half of the residents share theirs with one other. */
const ROSTER = draw(
  fc.tuple(firstName, firstName, firstName, fc.constantFrom(...LAST_NAMES)),
  200,
  1,
).map(([own, child, otherChild, marriedName], n) => {
  const lastName = LAST_NAMES[n % LAST_NAMES.length];
  return {
    firstName: own,
    lastName,
    knownAs: null,
    room: `${n + 1}`,
    unit: ['Rose wing', 'Oak wing', 'Garden floor'][n % 3],
    memberNames: [`${child} ${lastName}`, `${otherChild} ${marriedName}`],
  };
});

/** Each is given the name before the slip, the two letters at it, the rest, and any letter. */
const SLIPS = {
  dropped: (start, [, b], end) => start + b + end,
  doubled: (start, [a, b], end) => start + a + a + b + end,
  swapped: (start, [a, b], end) => start + b + a + end,
  changed: (start, [, b], end, letter) => start + letter + b + end,
};

test.each([
  ['full name', ({ firstName, lastName }) => `${firstName} ${lastName}`],
  ['last name', ({ lastName }) => lastName],
])('a %s with one slip finds its resident in 98%% of tries', (what, nameOf) => {
  const tries = ROSTER.flatMap(resident =>
    Object.values(SLIPS).map(slip => ({ resident, slip })),
  );
  const places = draw(
    fc.tuple(fc.nat(), fc.constantFrom(...LETTERS)),
    tries.length,
    2,
  );

  const missed = tries.flatMap(({ resident, slip }, n) => {
    const name = nameOf(resident);
    const [place, letter] = places[n];
    const at = place % name.length;
    const pair = [name[at], name.charAt(at + 1)];
    const typed = slip(name.slice(0, at), pair, name.slice(at + 2), letter);
    const firstThree = searchResidents(ROSTER, typed).slice(0, 3);
    return firstThree.some(found => found.resident === resident)
      ? []
      : `${typed} for ${name}`;
  });

  const rate = 1 - missed.length / tries.length;
  process.stdout.write(
    `Slips in a ${what}: ${(rate * 100).toFixed(1)}% of ${tries.length} in the first three. Missed: ${missed.join(', ') || 'none'}\n`,
  );
  expect(rate).toBeGreaterThanOrEqual(0.98);
});
