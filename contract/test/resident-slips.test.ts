// How often a name typed with one slip finds its resident among the first three, in a fictional roster of 200.
// The search was tuned on other names. Whoever tunes it on these should measure on new ones.
import fc from 'fast-check';
import { searchResidents } from '../src';

const words = (text: string) => text.trim().split(/\s+/);
const FIRST_NAMES = words(`
  Beryl Sheila Maureen Brenda Pauline Audrey Eileen Sylvia Hazel Gladys Norma Olive Enid Iris Vera Nora Gwen Rita Lena Ilse
  Gerda Waltraud Christa Elfriede Brigitte Inge Lore Bärbel Ayşe Amara Lakshmi Halina Dennis Derek Kenneth Keith Colin Roy Ray Alan
  Stanley Leslie Norman Gordon Brian Bryan Eric Dieter Helmut Manfred Gerhard Rolf Ralf Uwe Jörg Mehmet Tariq Kwame Marek Enzo`);
const LAST_NAMES = words(`
  Allen Young Phillips Mitchell James Carter Cartwright Richardson Richards Marshall Simpson Collins Ellis Chapman Mason
  Hunt Hunter Palmer Holmes Mills Miles Barnes Knight Lloyd Butler Russell Fisher Stevens Stephens Jenkins Dixon Harvey
  Pearson Graham Fletcher Booth Howard Webb West Wells Lane Lowe Rowe Dean Day May Burton Barton Hudson Hodgson Pritchard
  McLean MacLeod McGregor O’Connor O’Donnell Byrne Doyle Fraser Sharma Begum Hussain Shah Li Tran Adeyemi Mensah
  Schuster Franke Frank Ludwig Böhm Winter Kraus Schumacher Krämer Vogt Stein Jäger Sommer Groß Seidel Heinrich Brandt
  Haas Schreiber Graf Schulte Dietrich Ziegler Kuhn Kühn Pohl Engel Horn Busch Bergmann Voigt Sauer Arnold Pfeiffer
  Lindner Hübner Kern Ritter Thiel Böttcher Reuter Förster Ebert Eckert Sander Lenz Kruse Nagel Petersen Hansen
  Wiśniewski Kamiński Demir Şahin Çelik Esposito Romano Fernández Santos Bakker Moreau Nilsson Georgiou Petrova Kovač`);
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
  11,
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
    12,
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
