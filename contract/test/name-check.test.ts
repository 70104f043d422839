// The notes on which the name check was tuned. They are model-written and model-labelled, and everyone in them is fictional.
import { checkNames } from '../src';

/** Each entry is `first name|last name|known as|relatives`. The first name is the id, unless a later one has it too. */
const ROSTER = `
  Beryl|Stone||Mary Stone,Frank Webb; Edith|Hale; Margaret|Thompson|Peggy; Mary|Green; May|Young; Rose|Hill; William|Long|Will
  Dorothy|Price|Dot; Frank|Baker; Joy|Day; Grace|Okafor; June|White; Patricia|Cook|Pat; Billy|Ward|Bill; Mark|King; Ivy|Bell
  Carol|Wood; Vera|Moss; George|Hale; Jean|O’Brien; Len|Fox; Alan|Reed|Al; Victoria|Lane; Anne-Marie|Dubois; James|Smith-Jones
  Arthur|Frost|Art; Eve|Page; Herman|Lee; Hope|Marsh; Renée|Martin; John|Ball; John|Cox; Sue|Park
  Käthe|Müller||Jürgen Müller,Erika Roth; Jürgen|Weiß; Ernst|Vogel; Rosa|Koch; Erika|Bauer; August|Sommer; Hans-Peter|Klein
  Otto|Schroeder; Else|von der Heide; Elisabeth|Jung|Lisbeth; Maria|Fischer; Heinz|Lang; Hans|Braun
  Thị Lan|Nguyễn; Thế|Phạm; Can|Yılmaz; Nur|Aydın; Sun|Kim; Hùng|Trần`
  .trim()
  .split(/\s*[;\n]\s*/)
  .map(entry => {
    const [firstName, lastName, knownAs, relatives] = entry.split('|');
    return {
      id: firstName,
      firstName,
      lastName,
      knownAs: knownAs || null,
      memberNames: relatives?.split(',') ?? [],
    };
  });

const named = (text: string, recipientId?: string) =>
  checkNames(ROSTER, { text, recipientId, authorName: 'Grace Adeyemi' });
const lines = (notes: string) => notes.trim().split(/\s*\n\s*/);

test.each(
  lines(`
    Edith had a fall > Edith Hale
    edith had a fall > Edith Hale
    EDITH HAD A FALL > Edith Hale
    Hi edith ate well today > Edith Hale
    We found Edith’s glasses > Edith Hale
    we found ediths glasses > Edith Hale
    Dear Mary, Edith slept well. Best wishes, Grace > Edith Hale
    Your mum Edith had a fall > Edith Hale
    A lovely walk with Edith. Tell your mum! > Edith Hale
    After seeing the nurse Edith slept > Edith Hale
    Your father George had a fall > George Hale
    At Christmas Edith sang > Edith Hale
    Edith Had A Fall > Edith Hale
    A big day for Edith. Our hairdresser came > Edith Hale
    She sang to Vera Day and Edith joined in > Edith Hale
    On Monday Edith sees the dentist > Edith Hale
    We are taking Edith Tuesday > Edith Hale
    Happy Birthday Edith! > Edith Hale
    Mrs Thompson saw the doctor > Margaret Thompson
    mrs. thompson's hearing aid is mended > Margaret Thompson
    Dear Mrs Thompson, your mother slept well > Margaret Thompson
    Dear Mrs Stone, Edith had a fall > Edith Hale
    Peggy won at bingo > Margaret Thompson
    Mrs O'Brien had a visitor > Jean O’Brien
    Mr Jones had a shave > James Smith-Jones
    James' new slippers fit > James Smith-Jones
    renee loved the music > Renée Martin
    anne marie loved the music > Anne-Marie Dubois
    Mary Green had a fall > Mary Green
    Grace Okafor had a fall > Grace Okafor
    John had a fall > John
    John Cox had a fall > John Cox
    Mr Hale had a fall > Mr Hale
    May had a lovely day > May Young
    may had a lovely day > May Young
    A photo of May at the party > May Young
    Rose really enjoyed the concert > Rose Hill
    Rose in the garden 🌹 > Rose Hill
    Rose enjoying the sun > Rose Hill
    we took rose to the park > Rose Hill
    this morning rose was a bit tired > Rose Hill
    rose's cardigan has turned up > Rose Hill
    Will is feeling better > William Long
    Today Will joined the quiz > William Long
    Dot and the others baked scones > Dorothy Price
    lovely afternoon with pat today > Patricia Cook
    Good news 😊 Bill slept through > Billy Ward
    June will see the optician on Friday > June White
    Joy needs new slippers > Joy Day
    Al had a haircut > Alan Reed
    thi lan had a fall > Thị Lan Nguyễn
    We found Thi’s glasses > Thị Lan Nguyễn
    Can had a fall > Can Yılmaz
    Today Thế joined the quiz > Thế Phạm
    Nur hat gut geschlafen > Nur Aydın
    Jürgen hat gut geschlafen > Jürgen Weiß
    juergen hat gut geschlafen > Jürgen Weiß
    Heute hat Kathe Kuchen gebacken > Käthe Müller
    Käthes Brille ist wieder da > Käthe Müller
    Frau Mueller war beim Friseur > Käthe Müller
    Wir waren mit Herrn Schröder im Park > Otto Schroeder
    Fr. von der Heide ist gestürzt > Else von der Heide
    herr weiss hat gut gegessen > Jürgen Weiß
    Die Lisbeth hat heute gesungen > Elisabeth Jung
    Heute hat der Arzt Otto untersucht > Otto Schroeder
    Ernst hat heute Besuch bekommen > Ernst Vogel
    ernst spielte heute schach > Ernst Vogel
    Heute war Rosa beim Singen > Rosa Koch
    Rosa strickt wieder > Rosa Koch
    Rosas Jacke ist in der Wäsche > Rosa Koch
    August freut sich auf Sonntag > August Sommer
    Hans-Peter geht es besser > Hans-Peter Klein`).map(line =>
    line.split(' > '),
  ),
)('“%s”, to Beryl’s family, names %s', (text, name) => {
  expect(named(text, 'Beryl')).toEqual([name]);
});

test.each(
  lines(`
    Beryl and Edith played cards
    Edith came to see Mrs Stone
    Your mum played cards with Edith
    Mary rang, and Frank will visit with Mr Webb
    Grace here, all is well
    We may go out if it stays dry
    May we cut her hair?
    She sat in the rose garden
    She sat in the Rose Garden with the roses
    Roses are her favourite
    Rose bushes were pruned today
    Her temperature rose and then fell
    Will call you tomorrow. Hope you are well
    Will ring later
    She was tired and will need a rest
    We hope so. She laughed with joy
    Such a joy to see
    The bill is in the office, on the dot at six
    Bill for the hairdresser is attached
    There is a small mark on her arm
    Mark the date: 3 June, or the end of May
    The trip is in June, on May 5th
    She gave the dog a pat
    To be frank, she did not like art class
    Art class was fun
    Carol singing is on Christmas Eve
    She stayed up on New Year’s Eve
    We hung holly and ivy
    Her jeans are back and the lens is mended
    She sang along to Vera Lynn
    We baked a Victoria sponge for St George's Day
    She has moved to Victoria wing
    Nurse Maria changed the dressing
    Dr Hale has seen her
    Her grandson George came by
    Vera, our hairdresser, did her curls
    Dear Vera, she slept well
    She slept well. Kind regards, Vera
    She asked for her man
    We all miss green fields
    The hairdresser comes this week. This is new
    The morning went well
    Can you bring slippers? She can walk again
    She sat in warm sun
    Nothing else happened`),
)('“%s”, to Beryl’s family, is left alone', text => {
  expect(named(text, 'Beryl')).toEqual([]);
});

test.each(
  lines(`
    Kaethe hat mit Otto Karten gespielt
    Ihre Mutter saß neben Otto
    Jürgen und Erika waren da, Frau Roth auch
    Es ist nichts Ernstes, aber wir nehmen es ernst
    Sie trägt die rosa Jacke
    Rosa Nelken mag sie am liebsten
    Sie bekam eine rote Rose
    Das Fest ist am 12. August, nicht Ende August
    Sie kommt ins Elisabeth-Krankenhaus
    Sie wohnt jetzt im Haus Elisabeth
    Schwester Maria hat den Verband gewechselt
    Wir sahen einen Film von Heinz Erhardt
    Sie will heute nicht in den Garten
    Sie hat nur wenig gegessen. Nur die Suppe
    Der Koch weiß, dass sie den Sommer mag
    Sie hat gut geschlafen. LG Maria`),
)('“%s”, to Käthe’s family, is left alone', text => {
  expect(named(text, 'Käthe')).toEqual([]);
});

test.each([
  ['John had a fall', 'John', []],
  ['Mrs Hale had a fall', 'George', []],
  ['Hans hat gut geschlafen', 'Hans-Peter', []],
  ['John Cox had a fall', 'John', ['John Cox']],
  ['We may take Edith out', 'May', ['Edith Hale']],
])('“%s”, to the family of %s, names %j', (text, recipientId, names) => {
  expect(named(text, recipientId)).toEqual(names);
});

test('a message to all names each resident once, and not its author', () => {
  expect(named('Edith and Beryl baked. Edith won! Grace')).toEqual([
    'Edith Hale',
    'Beryl Stone',
  ]);
});

test.each(['', '…', '’s', 'constructor __proto__', 'Mrs'])(
  '“%s” names nobody',
  text => expect(named(text)).toEqual([]),
);
